import useSave from './useSave';
import useSubmitForm from './useSubmitForm';

/**
 * A form that saves `createAction(values)` and then calls `onSaved(action)`.
 * The optional `findProblem()` returns a message that blocks the save.
 */
const useSaveForm = ({defaultValues, findProblem, createAction, onSaved}) => {
  const save = useSave();
  return useSubmitForm({
    defaultValues,
    onSubmit: async (values, showError) => {
      const problem = findProblem?.();
      if (problem) {
        showError(problem);
        return null;
      }
      const action = createAction(values);
      return (await save(action, showError)) ? action : null;
    },
    onDone: onSaved,
  });
};

export default useSaveForm;
