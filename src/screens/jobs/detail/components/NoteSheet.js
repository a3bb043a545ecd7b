import FormSheet from '~components/forms/FormSheet';
import TextField from '~components/forms/TextField';
import {validateRequiredNote} from '~domain/fieldRules';
import useRemoval from '~hooks/useRemoval';
import useSaveForm from '~hooks/useSaveForm';
import {addNote, removeNote, updateNote} from '~redux/slices/jobsSlice';

const NoteSheet = ({jobId, note, onClose}) => {
  const {removeWithUndo} = useRemoval();
  const form = useSaveForm({
    defaultValues: {text: note.text},
    createAction: ({text}) =>
      updateNote({jobId, noteId: note.id, text: text.trim()}),
    onSaved: onClose,
  });

  const deleteNote = () =>
    removeWithUndo({
      message: 'Note deleted',
      action: removeNote({jobId, noteId: note.id}),
      undoAction: addNote({jobId, note}),
      onRemoved: onClose,
    });

  return (
    <FormSheet
      form={form}
      title="Edit note"
      onDelete={deleteNote}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        label="Note"
        validate={validateRequiredNote}
        multiline
        isTall
      />
    </FormSheet>
  );
};

export default NoteSheet;
