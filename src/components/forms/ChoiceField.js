import {useController} from 'react-hook-form';
import ChipGroup from '~components/controls/ChipGroup';
import SegmentedControl from '~components/controls/SegmentedControl';
import FieldFrame from './FieldFrame';

/**
 * A single choice among `options`, as chips or, with `isSegmented`, segments.
 */
const ChoiceField = ({
  control,
  name,
  label,
  hint,
  options,
  isSegmented = false,
  onChange,
}) => {
  const {field, fieldState} = useController({control, name});
  const Control = isSegmented ? SegmentedControl : ChipGroup;
  const selectValue = value => {
    field.onChange(value);
    onChange?.(value);
  };
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Control
        label={label}
        options={options}
        value={field.value}
        onChange={selectValue}
      />
    </FieldFrame>
  );
};

export default ChoiceField;
