import {useWatch} from 'react-hook-form';
import Chip from '~components/controls/Chip';
import Banner from '~components/feedback/Banner';
import FormSheet from '~components/forms/FormSheet';
import TextField, {VERBATIM_INPUT_PROPS} from '~components/forms/TextField';
import WrapRow from '~components/layout/WrapRow';
import {validateShortText} from '~domain/fieldRules';
import {hasDuplicateSerial} from '~domain/jobEquipment';
import useSaveForm from '~hooks/useSaveForm';
import {updateDevice} from '~redux/slices/jobsSlice';

/**
 * Edits the serial of `device`, and offers its `actions` while that is
 * unchanged.
 */
const DeviceSheet = ({job, device, actions, onClose}) => {
  const savedSerial = device.serial ?? '';
  const form = useSaveForm({
    defaultValues: {serial: savedSerial},
    createAction: ({serial}) =>
      updateDevice({
        jobId: job.id,
        deviceId: device.id,
        changes: {serial: serial.trim() || null},
      }),
    onSaved: onClose,
  });
  const serial = useWatch({control: form.control, name: 'serial'});

  const runAction = action => {
    onClose();
    action.onPress();
  };

  return (
    <FormSheet form={form} title={device.name} onClose={onClose}>
      <TextField
        control={form.control}
        name="serial"
        label="Serial or MAC"
        validate={validateShortText}
        {...VERBATIM_INPUT_PROPS}
        autoCapitalize="characters"
        autoFocus={savedSerial === ''}
        onSubmitEditing={form.submit}
      />
      {hasDuplicateSerial({id: device.id, serial}, job.equipment) && (
        <Banner
          tone="warning"
          message="Another device on this job has this serial."
        />
      )}
      {serial === savedSerial && (
        <WrapRow>
          {actions.map(action => (
            <Chip
              key={action.label}
              label={action.label}
              icon={action.icon}
              onPress={() => runAction(action)}
            />
          ))}
        </WrapRow>
      )}
    </FormSheet>
  );
};

export default DeviceSheet;
