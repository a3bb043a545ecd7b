import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useTheme} from '~context/ThemeContext';
import {buildWifiQrPayload} from '~domain/wifi';
import {RADIUS} from '~theme/metrics';

// The share of `size` on each side that a scanner needs as a blank margin.
const QUIET_ZONE_RATIO = 0.1;

const WifiQrCode = ({ssid, password, size}) => {
  const {colors} = useTheme();
  const padding = size * QUIET_ZONE_RATIO;
  return (
    <View
      accessible
      role="img"
      aria-label={`QR code to join ${ssid}`}
      style={[styles.frame, {padding, backgroundColor: colors.qrBackground}]}>
      <QRCode
        value={buildWifiQrPayload(ssid, password)}
        size={size - 2 * padding}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', borderRadius: RADIUS.input},
});

export default WifiQrCode;
