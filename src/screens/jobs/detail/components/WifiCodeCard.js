import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Text from '~components/base/Text';
import Touchable from '~components/controls/Touchable';
import Hint from '~components/feedback/Hint';
import Card from '~components/layout/Card';
import {ROUTES} from '~constants/routes';
import {SPACING} from '~theme/metrics';
import WifiQrCode from './WifiQrCode';

const WifiCodeCard = ({ssid, password}) => {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Scan to join: enlarge the code"
      onPress={() => navigation.navigate(ROUTES.wifiCode, {ssid, password})}>
      <Card style={styles.card}>
        <WifiQrCode ssid={ssid} password={password} size={120} />
        <View style={styles.caption}>
          <Text variant="bodyStrong">Scan to join</Text>
          <Hint>The customer points their camera here. Tap to enlarge.</Hint>
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: SPACING.sm},
  caption: {flex: 1, paddingLeft: SPACING.xs},
});

export default WifiCodeCard;
