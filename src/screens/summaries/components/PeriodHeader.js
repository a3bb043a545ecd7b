import SegmentedControl from '~components/controls/SegmentedControl';
import HeaderPanel from '~components/layout/HeaderPanel';
import PeriodSwitcher from '~components/layout/PeriodSwitcher';
import {addPeriods, isInRange} from '~domain/period';
import {useToday} from '~hooks/useClock';
import {PERIOD_LABELS} from '../periodLabels';

const UNIT_OPTIONS = Object.entries(PERIOD_LABELS).map(([value, {name}]) => ({
  value,
  label: name,
}));

const PeriodHeader = ({unit, timestamp, range, onChange}) => {
  const today = useToday();
  const {currentName, formatTitle} = PERIOD_LABELS[unit];
  const isCurrent = isInRange(today, range);
  return (
    <HeaderPanel>
      <SegmentedControl
        variant="header"
        label="Period"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={value => onChange({unit: value})}
      />
      <PeriodSwitcher
        unit={unit}
        title={formatTitle(range)}
        subtitle={
          isCurrent
            ? currentName
            : `Tap to return to ${currentName.toLowerCase()}`
        }
        onStep={count =>
          onChange({timestamp: addPeriods(unit, timestamp ?? today, count)})
        }
        onPressTitle={isCurrent ? undefined : () => onChange({timestamp: null})}
      />
    </HeaderPanel>
  );
};

export default PeriodHeader;
