import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {useState} from 'react';
import Text from '~components/base/Text';
import Touchable from '~components/controls/Touchable';
import EmptyView from '~components/feedback/EmptyView';
import Hint from '~components/feedback/Hint';
import Card from '~components/layout/Card';
import ScrollContent from '~components/layout/ScrollContent';
import {useDialog} from '~context/DialogContext';
import {formatDateTime} from '~domain/dateFormat';
import NewNoteForm from './components/NewNoteForm';
import NoteSheet from './components/NoteSheet';

const NotesTab = ({job}) => {
  const {openSheet} = useDialog();
  // A form succeeds once, so each added note mounts a new one.
  const [formKey, setFormKey] = useState(0);
  const notes = [...job.notes].sort(
    (first, second) => second.createdAt - first.createdAt,
  );

  return (
    <ScrollContent>
      <NewNoteForm
        key={formKey}
        jobId={job.id}
        onSaved={() => setFormKey(formKey + 1)}
      />
      {notes.map(note => (
        <Touchable
          key={note.id}
          accessibilityHint="Edit or delete this note"
          onPress={() => openSheet(NoteSheet, {jobId: job.id, note})}>
          <Card>
            <Text>{note.text}</Text>
            <Hint>{formatDateTime(note.createdAt)}</Hint>
          </Card>
        </Touchable>
      ))}
      {notes.length === 0 ? (
        <EmptyView
          icon={NotebookPen}
          title="No notes yet"
          message="Signal levels, damage you found, what the customer agreed to."
        />
      ) : (
        <Hint>Tap a note to edit or delete it.</Hint>
      )}
    </ScrollContent>
  );
};

export default NotesTab;
