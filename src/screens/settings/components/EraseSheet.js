import Text from '~components/base/Text';
import FormSheet from '~components/forms/FormSheet';
import TextField, {VERBATIM_INPUT_PROPS} from '~components/forms/TextField';
import {usePersistence} from '~context/PersistenceContext';
import {useServices} from '~context/ServicesContext';
import useSubmitForm from '~hooks/useSubmitForm';
import {createInitialDataSet} from '~redux/persistence/dataSet';

const validateWord = text =>
  text.trim() === 'ERASE' ? undefined : 'Type ERASE in capital letters.';

const EraseSheet = ({onClose}) => {
  const {files} = useServices();
  const {replaceDataSet} = usePersistence();
  const form = useSubmitForm({
    defaultValues: {word: ''},
    // On success the whole app remounts, so the form never finishes.
    onSubmit: async (_values, showError) => {
      try {
        await files.deleteExports();
        await replaceDataSet(createInitialDataSet(), 'All data erased');
      } catch {
        showError("Couldn't erase — try again");
      }
      return null;
    },
  });

  return (
    <FormSheet
      form={form}
      title="Erase all data?"
      submitLabel="Erase everything"
      submitVariant="danger"
      onClose={onClose}>
      <Text color="textMuted">
        Every job, price, expense, shift and setting on this phone is deleted
        for good. Backups you saved elsewhere stay.
      </Text>
      <TextField
        control={form.control}
        name="word"
        label="Type ERASE to confirm"
        validate={validateWord}
        {...VERBATIM_INPUT_PROPS}
        autoCapitalize="characters"
      />
    </FormSheet>
  );
};

export default EraseSheet;
