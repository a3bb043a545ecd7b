import FormSheet from '~components/forms/FormSheet';
import TextField from '~components/forms/TextField';
import {validatePercent} from '~domain/fieldRules';
import useSaveForm from '~hooks/useSaveForm';
import {updateSettings} from '~redux/slices/settingsSlice';

const SetAsideSheet = ({percent, onClose}) => {
  const form = useSaveForm({
    defaultValues: {percentText: String(percent)},
    createAction: ({percentText}) =>
      updateSettings({setAsidePercent: Number.parseInt(percentText, 10)}),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title="How much to set aside" onClose={onClose}>
      <TextField
        control={form.control}
        name="percentText"
        label="Percent of profit"
        hint="Self-employment tax alone is about 14%. Income tax comes on top."
        validate={validatePercent}
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
};

export default SetAsideSheet;
