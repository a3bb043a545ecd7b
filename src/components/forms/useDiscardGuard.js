import {useNavigation, usePreventRemove} from '@react-navigation/native';
import useDiscardPrompt from './useDiscardPrompt';

/**
 * While `hasUnsavedInput`, asks before the screen closes, unless the optional
 * `trySave()` resolves to true.
 */
const useDiscardGuard = (hasUnsavedInput, trySave) => {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardPrompt();
  usePreventRemove(hasUnsavedInput, async ({data}) => {
    if ((await trySave?.()) || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
};

export default useDiscardGuard;
