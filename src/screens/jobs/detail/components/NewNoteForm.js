import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import IconButton from '~components/controls/IconButton';
import Banner from '~components/feedback/Banner';
import TextField from '~components/forms/TextField';
import {validateRequiredNote} from '~domain/fieldRules';
import {createNote} from '~domain/job';
import useSaveForm from '~hooks/useSaveForm';
import {addNote} from '~redux/slices/jobsSlice';
import {SIZES, SPACING} from '~theme/metrics';
import useJobDraftGuard from '../useJobDraftGuard';

const NewNoteForm = ({jobId, onSaved}) => {
  const form = useSaveForm({
    defaultValues: {text: ''},
    createAction: ({text}) => addNote({jobId, note: createNote(text.trim())}),
    onSaved,
  });
  const {errors, isDirty} = form.formState;
  useJobDraftGuard(jobId, isDirty);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            control={form.control}
            name="text"
            label="Add a note"
            isLabelHidden
            placeholder="Add a note"
            validate={validateRequiredNote}
            multiline
          />
        </View>
        <IconButton
          label="Save note"
          icon={Plus}
          variant="primary"
          onPress={form.submit}
          style={styles.button}
        />
      </View>
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm},
  field: {flex: 1},
  button: {width: SIZES.control, height: SIZES.control},
});

export default NewNoteForm;
