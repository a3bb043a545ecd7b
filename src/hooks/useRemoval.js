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

  const removeWithUndo = usePressGuard(
    async ({message, action, undoAction, onRemoved}) => {
      if (await save(action)) {
        onRemoved?.();
        showToast(message, {
          action: {label: 'Undo', onPress: () => save(undoAction)},
        });
      }
    },
  );

  return {removeAfterConfirming, removeWithUndo};
};

export default useRemoval;
