import {Platform, Share} from 'react-native';
import {encodeUrlParameter, openUrl, toDialString} from './url';

/** Each function resolves to "opened" or "unavailable". */
const linksService = {
  openDialer: phone => openUrl(`tel:${toDialString(phone)}`),

  openDirections: address => {
    const prefix =
      Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
    return openUrl(prefix + encodeUrlParameter(address));
  },

  shareText: text =>
    Share.share({message: text}).then(
      () => 'opened',
      () => 'unavailable',
    ),
};

export default linksService;
