import DateTimePicker from '@react-native-community/datetimepicker';
import {AppRegistry} from 'react-native';
import App from '~App';
import clipboard from '~services/clipboardService';
import files from '~services/filesService';
import links from '~services/linksService';
import sms from '~services/smsService';
import splash from '~services/splashService';
import storage from '~services/storageService';
import {name} from './app.json';

const services = {
  storage,
  sms,
  clipboard,
  files,
  links,
  splash,
  DateTimePicker,
};

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(name, () => PhoneApp);
