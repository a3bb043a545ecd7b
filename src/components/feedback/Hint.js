import Text from '~components/base/Text';

const Hint = ({children}) => (
  <Text variant="caption" color="textMuted">
    {children}
  </Text>
);

export default Hint;
