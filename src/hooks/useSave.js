import {usePersistence} from '~context/PersistenceContext';
import {useToast} from '~context/ToastContext';
import describeSaveError from './describeSaveError';

/**
 * Returns `save(action, showError)`, which resolves to whether the action was
 * stored. A failure goes to `showError(message, field)`, by default a toast.
 */
const useSave = () => {
  const {saveAction} = usePersistence();
  const {showErrorToast} = useToast();
  return async (action, showError = showErrorToast) => {
    try {
      await saveAction(action);
      return true;
    } catch (error) {
      showError(describeSaveError(error, action), error.field);
      return false;
    }
  };
};

export default useSave;
