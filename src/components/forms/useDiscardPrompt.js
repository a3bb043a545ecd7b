import PencilOff from 'lucide-react-native/icons/pencil-off';
import {useDialog} from '~context/DialogContext';

/** Returns a function that resolves to whether unsaved input may be dropped. */
const useDiscardPrompt = () => {
  const {confirmAction} = useDialog();
  return () =>
    confirmAction({
      icon: PencilOff,
      title: 'Discard changes?',
      message: "What you entered here hasn't been saved.",
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
};

export default useDiscardPrompt;
