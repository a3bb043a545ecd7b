import DateTimeField from '~components/forms/DateTimeField';
import TextField, {VERBATIM_INPUT_PROPS} from '~components/forms/TextField';
import {
  allowBlank,
  isBlank,
  validateAddress,
  validateNote,
  validatePastTime,
  validatePhoneNumber,
  validateShortText,
} from '~domain/fieldRules';

const validateCustomerName = (customerName, {address, workOrderNumber}) =>
  [customerName, address, workOrderNumber].every(isBlank)
    ? 'Enter a name, an address or a work order.'
    : validateShortText(customerName);

const JobDetailFields = ({control, isAlreadyDone, hasNoteField}) => (
  <>
    <TextField
      control={control}
      name="customerName"
      label="Customer name"
      validate={validateCustomerName}
      autoCapitalize="words"
      autoCorrect={false}
      hasNextField
    />
    <TextField
      control={control}
      name="customerPhone"
      label="Phone"
      validate={allowBlank(validatePhoneNumber)}
      keyboardType="phone-pad"
      hasNextField
    />
    <TextField
      control={control}
      name="address"
      label="Address"
      validate={validateAddress}
      dependents="customerName"
      autoCapitalize="words"
      autoCorrect={false}
      hasNextField
    />
    <TextField
      control={control}
      name="workOrderNumber"
      label="Work order"
      placeholder="As it will be on your pay statement"
      validate={validateShortText}
      dependents="customerName"
      {...VERBATIM_INPUT_PROPS}
      autoCapitalize="characters"
    />
    {isAlreadyDone && (
      <DateTimeField
        control={control}
        name="completedAt"
        label="Completed"
        validate={validatePastTime}
      />
    )}
    {!isAlreadyDone && (
      <DateTimeField
        control={control}
        name="scheduledAt"
        label="Scheduled"
        isClearable
      />
    )}
    {hasNoteField && (
      <TextField
        control={control}
        name="note"
        label="Notes"
        placeholder="Gate code, dog, parking…"
        validate={validateNote}
        multiline
      />
    )}
  </>
);

export default JobDetailFields;
