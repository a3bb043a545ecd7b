import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {SPACING} from '~theme/metrics';
import {FooterHeightContext} from './ScreenFrame';

// Leaves room for the error message under the focused field.
const FIELD_CLEARANCE = 48;

/** A scroll view that keeps the focused field above the keyboard and footer. */
export const FieldAwareScrollView = scrollViewProps => (
  <KeyboardAwareScrollView
    {...scrollViewProps}
    bottomOffset={useContext(FooterHeightContext) + FIELD_CLEARANCE}
    keyboardShouldPersistTaps="handled"
  />
);

/** The padded, scrolling body of a screen. `header` scrolls with it. */
const ScrollContent = ({header, children}) => (
  <FieldAwareScrollView contentContainerStyle={styles.container}>
    {header}
    <View style={styles.content}>{children}</View>
  </FieldAwareScrollView>
);

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg},
});

export default ScrollContent;
