import {useEffect, useMemo, useState} from 'react';
import Toast from '~components/feedback/Toast';
import {ToastContext} from '~context/ToastContext';
import {createId} from '~domain/id';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

const createToast = (message, {tone = 'success', action} = {}) => ({
  id: createId(),
  message,
  tone,
  action,
});

/** Shows one toast at a time, starting with `notice`: {message, tone}. */
const ToastProvider = ({notice, children}) => {
  const [toast, setToast] = useState(() =>
    notice ? createToast(notice.message, notice) : null,
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const isBrief = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(
      () => setToast(null),
      isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const toastFunctions = useMemo(
    () => ({
      /** `options` is {tone, action: {label, onPress}}. */
      showToast: (message, options) => setToast(createToast(message, options)),
      showErrorToast: message =>
        setToast(createToast(message, {tone: 'danger'})),
      hideToast: () => setToast(null),
    }),
    [],
  );

  const runToastAction = () => {
    setToast(null);
    toast.action.onPress();
  };

  return (
    <ToastContext value={toastFunctions}>
      {children}
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          tone={toast.tone}
          action={toast.action && {...toast.action, onPress: runToastAction}}
        />
      )}
    </ToastContext>
  );
};

export default ToastProvider;
