import {StyleSheet, View} from 'react-native';
import Text from '~components/base/Text';
import useAnnouncement from '~components/base/useAnnouncement';
import Hint from '~components/feedback/Hint';

/** The label above a field, and its `error` or `hint` below. */
const FieldFrame = ({label, hint, error, children}) => {
  useAnnouncement(error?.message);
  return (
    <View style={styles.frame}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error.message}
        </Text>
      )}
      {!error && Boolean(hint) && <Hint>{hint}</Hint>}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {gap: 6},
});

export default FieldFrame;
