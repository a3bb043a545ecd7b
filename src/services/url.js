import {Linking} from 'react-native';

const SURROGATE_PAIR_OR_HALF =
  /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** encodeURIComponent throws on a lone surrogate, so those become U+FFFD. */
export const encodeUrlParameter = text =>
  encodeURIComponent(
    text.replace(SURROGATE_PAIR_OR_HALF, match =>
      match.length === 2 ? match : '\uFFFD',
    ),
  );

export const toDialString = phone => phone.replace(/(?!^\+)\D/g, '');

/**
 * Resolves to "opened" or "unavailable". The rejection is dropped because its
 * message contains `url`, which may hold a Wi-Fi password.
 */
export const openUrl = url =>
  Linking.openURL(url).then(
    () => 'opened',
    () => 'unavailable',
  );
