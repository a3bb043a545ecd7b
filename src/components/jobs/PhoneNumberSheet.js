import {useForm} from 'react-hook-form';
import FormSheet from '~components/forms/FormSheet';
import TextField from '~components/forms/TextField';
import {validatePhoneNumber} from '~domain/fieldRules';
import {normalizePhoneNumber} from '~domain/phoneNumber';

/**
 * Closes with the number once `savePhoneNumber(number, showError)` resolves to
 * true.
 */
const PhoneNumberSheet = ({savePhoneNumber, onClose}) => {
  const {control, handleSubmit, setError} = useForm({
    defaultValues: {phone: ''},
    mode: 'onTouched',
  });

  const submit = handleSubmit(async ({phone}) => {
    const phoneNumber = normalizePhoneNumber(phone);
    if (
      await savePhoneNumber(phoneNumber, message => setError('root', {message}))
    ) {
      onClose(phoneNumber);
    }
  });

  return (
    <FormSheet
      form={{control, submit}}
      title="Customer's phone number"
      submitLabel="Save and text"
      onClose={onClose}>
      <TextField
        control={control}
        name="phone"
        label="Phone"
        validate={validatePhoneNumber}
        keyboardType="phone-pad"
        autoFocus
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
};

export default PhoneNumberSheet;
