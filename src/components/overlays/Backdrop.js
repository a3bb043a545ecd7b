import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform, Pressable, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useAnnouncement from '~components/base/useAnnouncement';
import {useTheme} from '~context/ThemeContext';
import {SPACING} from '~theme/metrics';

/**
 * The scrim under a dialog or sheet. The Android back button and VoiceOver's
 * escape gesture call `onDismiss`, and a tap on the scrim calls `onPressScrim`.
 */
const Backdrop = ({title, onDismiss, onPressScrim, style, children}) => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  const handleBackPress = useEffectEvent(() => {
    onDismiss?.();
    return true;
  });

  // Subscribes once, so the newest overlay is the first to get a back press.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: colors.scrim}]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPressScrim}
        style={StyleSheet.absoluteFill}
      />
      <View
        // A flattened view would not receive the escape gesture.
        collapsable={false}
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.content, {marginTop: insets.top + SPACING.sm}, style]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
  content: {flex: 1, pointerEvents: 'box-none'},
});

export default Backdrop;
