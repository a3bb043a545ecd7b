import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import Icon from '~components/base/Icon';
import InlineIconButton from './InlineIconButton';
import TextBox from './TextBox';

const SearchBox = ({label, placeholder = label, value, onChange}) => (
  <TextBox
    label={label}
    placeholder={placeholder}
    value={value}
    onChangeText={onChange}
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    leading={<Icon glyph={Search} color="textMuted" />}
    trailing={
      value !== '' && (
        <InlineIconButton
          label="Clear search"
          icon={X}
          onPress={() => onChange('')}
        />
      )
    }
  />
);

export default SearchBox;
