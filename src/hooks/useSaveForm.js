import useSave from './useSave';
import useSubmitForm from './useSubmitForm';

/** A form that saves `createAction(values)` and then calls `onSaved(action)`. */
const useSaveForm = ({defaultValues, createAction, onSaved}) => {
  const save = useSave();
  return useSubmitForm({
    defaultValues,
    onSubmit: async (values, showError) => {
      const action = createAction(values);
      return (await save(action, showError)) ? action : null;
    },
    onDone: onSaved,
  });
};

export default useSaveForm;
