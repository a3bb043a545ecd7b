import {Alert, AppState, Platform, ToastAndroid} from 'react-native';
import clipboardService from './clipboardService';
import {encodeUrlParameter, openUrl, toDialString} from './url';

const LEAVE_TIMEOUT_MS = 3000;

// Some Android messaging apps decode the body twice: "&" cuts it, "+" becomes a
// space and "%" throws. Encoding twice breaks the other apps.
const UNSAFE_ANDROID_CHARACTERS = /[&+%]/;

const buildSmsUrl = (phone, body) => {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  const query =
    body === '' ? '' : `${separator}body=${encodeUrlParameter(body)}`;
  return `sms:${toDialString(phone)}${query}`;
};

/**
 * Opens `url` and resolves to openUrl's result once the user is back, or after
 * LEAVE_TIMEOUT_MS if this app stays in the foreground, as in split screen.
 */
const openUrlAndAwaitReturn = url =>
  new Promise(resolve => {
    let hasLeft = false;
    const finishWaiting = result => {
      subscription.remove();
      resolve(result);
    };
    // The app can leave before openUrl resolves, so the subscription is first.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        hasLeft = true;
      } else if (hasLeft) {
        finishWaiting('opened');
      }
    });
    openUrl(url).then(result => {
      if (result === 'unavailable') {
        finishWaiting(result);
        return;
      }
      setTimeout(() => {
        if (!hasLeft) {
          finishWaiting(result);
        }
      }, LEAVE_TIMEOUT_MS);
    });
  });

// An sms: link cannot report whether the text was sent.
const askSendResult = () =>
  new Promise(resolve => {
    Alert.alert(
      'Did you send it?',
      undefined,
      [
        {
          text: 'Not sent',
          style: 'cancel',
          onPress: () => resolve('cancelled'),
        },
        {text: 'Sent', onPress: () => resolve('sent')},
      ],
      {cancelable: true, onDismiss: () => resolve('cancelled')},
    );
  });

const smsService = {
  /** Resolves to "sent", "cancelled" or "unavailable". */
  composeSms: async (phone, body) => {
    const shouldPaste =
      Platform.OS === 'android' && UNSAFE_ANDROID_CHARACTERS.test(body);
    if (shouldPaste) {
      clipboardService.copyText(body);
      ToastAndroid.show(
        'Message copied. Paste it into the text.',
        ToastAndroid.LONG,
      );
    }
    const result = await openUrlAndAwaitReturn(
      buildSmsUrl(phone, shouldPaste ? '' : body),
    );
    return result === 'unavailable' ? result : askSendResult();
  },
};

export default smsService;
