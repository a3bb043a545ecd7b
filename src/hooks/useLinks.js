import {useServices} from '~context/ServicesContext';
import {useToast} from '~context/ToastContext';

/** Hands text to another app, and copies it if no app can take it. */
const useLinks = () => {
  const {links, clipboard} = useServices();
  const {showToast} = useToast();

  const withCopyFallback = (openLink, message) => async text => {
    if ((await openLink(text)) === 'unavailable') {
      clipboard.copyText(text);
      showToast(message, {tone: 'info'});
    }
  };

  return {
    openDialer: withCopyFallback(
      links.openDialer,
      'Calling not available — number copied',
    ),
    openDirections: withCopyFallback(
      links.openDirections,
      'Maps not available — address copied',
    ),
    shareText: withCopyFallback(
      links.shareText,
      'Sharing not available — text copied',
    ),
  };
};

export default useLinks;
