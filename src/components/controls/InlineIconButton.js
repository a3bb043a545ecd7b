import {StyleSheet} from 'react-native';
import Icon from '~components/base/Icon';
import Touchable from './Touchable';

/** A borderless icon button inside a field. */
const InlineIconButton = ({label, icon, onPress}) => (
  <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
    <Icon glyph={icon} color="textMuted" />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});

export default InlineIconButton;
