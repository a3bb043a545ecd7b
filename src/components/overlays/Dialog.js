import {ScrollView, StyleSheet} from 'react-native';
import IconMessage from '~components/feedback/IconMessage';
import {useTheme} from '~context/ThemeContext';
import {RADIUS, SPACING} from '~theme/metrics';
import Backdrop from './Backdrop';

/** A tap on its scrim does nothing, so a double tap cannot dismiss it. */
const Dialog = ({icon, tone, title, message, onDismiss, children}) => {
  const {colors} = useTheme();
  return (
    <Backdrop title={title} onDismiss={onDismiss} style={styles.backdrop}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.dialog, {backgroundColor: colors.surface}]}
        contentContainerStyle={styles.content}>
        <IconMessage icon={icon} tone={tone} title={title} message={message} />
        {children}
      </ScrollView>
    </Backdrop>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.dialog,
  },
  content: {gap: SPACING.lg, padding: 20, paddingTop: SPACING.xl},
});

export default Dialog;
