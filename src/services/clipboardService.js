import Clipboard from '@react-native-clipboard/clipboard';

const clipboardService = {
  copyText: text => Clipboard.setString(text),
};

export default clipboardService;
