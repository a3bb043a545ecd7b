import {useWindowDimensions} from 'react-native';
import Card from '~components/layout/Card';
import Divider from '~components/layout/Divider';
import Metric from '~components/layout/Metric';
import Screen from '~components/layout/Screen';
import ScreenHeader from '~components/layout/ScreenHeader';
import {SPACING} from '~theme/metrics';
import WifiQrCode from './components/WifiQrCode';

const WifiCodeScreen = ({route}) => {
  const {ssid, password} = route.params;
  const {width, height} = useWindowDimensions();
  return (
    <Screen
      header={
        <ScreenHeader
          title="Scan to join"
          subtitle="Point your camera at the code"
          exitButton="close"
        />
      }>
      <WifiQrCode
        ssid={ssid}
        password={password}
        size={Math.min(width - 2 * SPACING.lg, height / 2)}
      />
      <Card>
        <Metric label="Network name" text={ssid} variant="title" />
        <Divider />
        <Metric label="Password" text={password} variant="title" />
      </Card>
    </Screen>
  );
};

export default WifiCodeScreen;
