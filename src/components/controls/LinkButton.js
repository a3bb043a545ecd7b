import {StyleSheet} from 'react-native';
import Text from '~components/base/Text';
import Touchable from './Touchable';

const LinkButton = ({label, color = 'link', onPress}) => (
  <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
    <Text variant="bodyStrong" color={color} align="center">
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {justifyContent: 'center', maxWidth: '100%'},
});

export default LinkButton;
