import {View} from 'react-native';
import createSmsStandIn from '../../dev/standIns/createSmsStandIn';

/**
 * Returns `services` for <App>, and a `phone` object that records what they
 * were given and holds the results that they return.
 */
const createFakeServices = storage => {
  const phone = {
    smsResult: 'sent',
    linkResult: 'opened',
    exportResult: 'saved',
    pickedFileText: null,
    composedTexts: [],
    openedLinks: [],
    exportedFiles: [],
    clipboardText: null,
  };

  const createLinkFake = kind => async text => {
    phone.openedLinks.push({kind, text});
    return phone.linkResult;
  };

  const services = {
    storage,
    sms: createSmsStandIn({
      getResult: () => phone.smsResult,
      onCompose: message => phone.composedTexts.push(message),
    }),
    clipboard: {
      copyText: text => {
        phone.clipboardText = text;
      },
    },
    files: {
      exportFile: jest.fn(async (fileName, textChunks) => {
        phone.exportedFiles.push({fileName, text: [...textChunks].join('')});
        return phone.exportResult;
      }),
      pickTextFile: jest.fn(async () => phone.pickedFileText),
      deleteExports: jest.fn(async () => {}),
    },
    links: {
      openDialer: createLinkFake('dialer'),
      openDirections: createLinkFake('directions'),
      shareText: createLinkFake('share'),
    },
    splash: {hideSplash: jest.fn()},
    DateTimePicker: pickerProps => (
      <View testID="date-time-picker" {...pickerProps} />
    ),
  };

  return {services, phone};
};

export default createFakeServices;
