import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useController} from 'react-hook-form';
import Chip from '~components/controls/Chip';
import ChipGroup from '~components/controls/ChipGroup';
import FieldFrame from '~components/forms/FieldFrame';
import {useDialog} from '~context/DialogContext';
import {CUSTOM_JOB_TYPE} from '~domain/catalog';

const MAX_CHIP_COUNT = 7;

const JobTypeField = ({control, jobTypes, workDescription, onSelectCustom}) => {
  const {field} = useController({control, name: 'jobTypeId'});
  const {openMenu} = useDialog();
  const options = jobTypes.map(({id, name}) => ({value: id, label: name}));
  const chipOptions = options.filter(
    ({value}, index) =>
      index < MAX_CHIP_COUNT ||
      value === field.value ||
      value === CUSTOM_JOB_TYPE.id,
  );

  const selectJobType = jobTypeId => {
    field.onChange(jobTypeId);
    if (jobTypeId === CUSTOM_JOB_TYPE.id) {
      onSelectCustom();
    }
  };

  const chooseFromAll = async () => {
    const jobTypeId = await openMenu({
      title: 'Job type',
      options,
      selectedValue: field.value,
    });
    if (jobTypeId !== undefined) {
      selectJobType(jobTypeId);
    }
  };

  return (
    <FieldFrame
      label="Job type"
      hint={workDescription && `With ${workDescription}`}>
      <ChipGroup
        label="Job type"
        options={chipOptions}
        value={field.value}
        onChange={selectJobType}>
        {chipOptions.length < options.length && (
          <Chip label="All types" icon={Ellipsis} onPress={chooseFromAll} />
        )}
      </ChipGroup>
    </FieldFrame>
  );
};

export default JobTypeField;
