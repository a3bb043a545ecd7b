import WrapRow from '~components/layout/WrapRow';
import Chip from './Chip';

/** A single choice among `options`: [{value, label, icon}]. */
const ChipGroup = ({label, options, value, onChange, children}) => (
  <WrapRow role="radiogroup" aria-label={label}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        label={option.label}
        icon={option.icon}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
    {children}
  </WrapRow>
);

export default ChipGroup;
