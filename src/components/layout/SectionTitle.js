import {StyleSheet} from 'react-native';
import Text from '~components/base/Text';
import LinkButton from '~components/controls/LinkButton';
import WrapRow from './WrapRow';

/** A heading with either a `detail` text or an `action`: {label, onPress}. */
const SectionTitle = ({title, detail, action}) => (
  <WrapRow isSpread style={action && styles.withAction}>
    <Text role="heading" variant="heading">
      {title}
    </Text>
    {Boolean(detail) && (
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    )}
    {action && <LinkButton {...action} />}
  </WrapRow>
);

const styles = StyleSheet.create({
  // The action's touch target extends into the gaps around the heading.
  withAction: {marginVertical: -10},
});

export default SectionTitle;
