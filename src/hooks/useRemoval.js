import {useDialog} from '~context/DialogContext';
import {useToast} from '~context/ToastContext';
import usePressGuard from './usePressGuard';
import useSave from './useSave';

/** The two ways to remove a record. Both call `onRemoved` once it is gone. */
const useRemoval = () => {
  const save = useSave();
  const {confirmDeletion} = useDialog();
  const {showToast} = useToast();

  const removeAfterConfirming = async ({name, message, action, onRemoved}) => {
    if ((await confirmDeletion(name, message)) && (await save(action))) {
      onRemoved();
    }
  };

  // A failed Undo is offered again, since the toast holds the only copy.
  const offerUndo = (undoAction, message, tone) => {
    const undoRemoval = () =>
      save(undoAction, errorMessage =>
        offerUndo(undoAction, errorMessage, 'danger'),
      );
    showToast(message, {tone, action: {label: 'Undo', onPress: undoRemoval}});
  };

  const removeWithUndo = usePressGuard(
    async ({message, action, undoAction, onRemoved}) => {
      if (await save(action)) {
        onRemoved?.();
        offerUndo(undoAction, message);
      }
    },
  );

  return {removeAfterConfirming, removeWithUndo};
};

export default useRemoval;
