import {useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {SPACING} from '~theme/metrics';

/**
 * Scrolls the focused field back into view when the keyboard shrinks the sheet.
 * iOS does not, and a keyboard-aware scroll view would add a second inset.
 */
const SheetScrollView = ({contentStyle, children}) => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const focusedFieldRef = useRef(null);

  const revealFocusedField = ({nativeEvent: {layout}}) =>
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, y + height + SPACING.xl - layout.height),
        }),
    );

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}>
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={event => {
          focusedFieldRef.current = event.target;
        }}
        onBlur={() => {
          focusedFieldRef.current = null;
        }}
        style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
};

export default SheetScrollView;
