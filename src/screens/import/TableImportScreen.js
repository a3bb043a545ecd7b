import {useIsFocused} from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useForm} from 'react-hook-form';
import FormScreen from '~components/forms/FormScreen';
import TextField from '~components/forms/TextField';
import {useServices} from '~context/ServicesContext';
import {isBlank} from '~domain/fieldRules';
import {LIMITS} from '~domain/limits';
import describeFileError from '~hooks/describeFileError';
import usePressGuard from '~hooks/usePressGuard';

const validateRows = text =>
  isBlank(text) ? 'Paste the rows here, or choose a file.' : undefined;

/**
 * Takes a table as pasted text or a file, and passes its text to `onRead`,
 * which may throw a FileError. The pasted text stays here during the review.
 */
const TableImportScreen = ({title, subtitle, placeholder, hint, onRead}) => {
  const {files} = useServices();
  const isFocused = useIsFocused();
  const {control, handleSubmit, setError, clearErrors} = useForm({
    defaultValues: {rows: ''},
  });

  const readText = async getText => {
    clearErrors();
    try {
      const text = await getText();
      if (text !== null) {
        onRead(text);
      }
    } catch (error) {
      setError('root', {
        message: describeFileError(error, LIMITS.tableByteCount),
      });
    }
  };

  const submit = handleSubmit(({rows}) => readText(() => rows));
  const chooseFile = usePressGuard(() =>
    readText(() => files.pickTextFile(LIMITS.tableByteCount)),
  );

  return (
    <FormScreen
      // Saving the review closes this screen too, and must not ask first.
      form={{control, submit, isDone: !isFocused}}
      title={title}
      subtitle={subtitle}
      submitLabel="Review"
      secondaryAction={{
        label: 'Choose a file',
        icon: FileSpreadsheet,
        onPress: chooseFile,
      }}>
      <TextField
        control={control}
        name="rows"
        label="Paste or type the rows"
        placeholder={placeholder}
        hint={hint}
        validate={validateRows}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
        isTall
      />
    </FormScreen>
  );
};

export default TableImportScreen;
