import BootSplash from 'react-native-bootsplash';

const splashService = {
  hideSplash: () => BootSplash.hide({fade: true}),
};

export default splashService;
