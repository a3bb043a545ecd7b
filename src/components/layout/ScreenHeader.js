import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import Text from '~components/base/Text';
import IconButton from '~components/controls/IconButton';
import {SPACING} from '~theme/metrics';
import HeaderPanel from './HeaderPanel';

const EXIT_BUTTONS = {
  back: {label: 'Back', icon: ArrowLeft},
  close: {label: 'Close', icon: X},
};

/** `exitButton` is "back", "close" or "none". `children` go under the title. */
const ScreenHeader = ({
  title,
  subtitle,
  exitButton = 'back',
  trailing,
  maxLineCount = 2,
  children,
}) => {
  const navigation = useNavigation();
  return (
    <HeaderPanel>
      <View style={styles.row}>
        {exitButton !== 'none' && (
          <IconButton
            {...EXIT_BUTTONS[exitButton]}
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            color="onHeader"
            numberOfLines={maxLineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="onHeaderMuted"
              numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </HeaderPanel>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  titles: {flex: 1},
});

export default ScreenHeader;
