import Calendar from 'lucide-react-native/icons/calendar';
import {ScrollView, StyleSheet} from 'react-native';
import Chip from '~components/controls/Chip';
import toOptions from '~components/controls/toOptions';
import {useDialog} from '~context/DialogContext';
import {formatRange} from '~domain/dateFormat';
import {STATUS_LABELS} from '~domain/jobStatus';
import {SPACING} from '~theme/metrics';
import {ANY_DATE} from '../useHistoryFilter';
import DateRangeSheet from './DateRangeSheet';

const {completed, ...otherStatusLabels} = STATUS_LABELS;
const STATUS_OPTIONS = [
  {value: null, label: 'All'},
  ...toOptions({completed, ...otherStatusLabels}),
];

const CUSTOM_DATES = {label: 'Choose dates…'};
const DATE_OPTIONS = [
  ANY_DATE,
  {label: 'Today', unit: 'day', offset: 0},
  {label: 'This week', unit: 'week', offset: 0},
  {label: 'Last week', unit: 'week', offset: -1},
  {label: 'This month', unit: 'month', offset: 0},
  {label: 'Last month', unit: 'month', offset: -1},
  {label: 'This year', unit: 'year', offset: 0},
  CUSTOM_DATES,
].map(dates => ({value: dates, label: dates.label}));

const HistoryFilters = ({criteria, onChange}) => {
  const {openMenu, openSheet} = useDialog();

  const chooseCustomDates = async () => {
    const range = await openSheet(DateRangeSheet, {
      range: criteria.dates.range,
    });
    return range && {label: formatRange(range), range};
  };

  const chooseDates = async () => {
    const choice = await openMenu({
      title: 'Dates',
      options: DATE_OPTIONS,
      selectedValue: criteria.dates,
    });
    const dates = choice === CUSTOM_DATES ? await chooseCustomDates() : choice;
    if (dates) {
      onChange({dates});
    }
  };

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      <Chip
        label={criteria.dates.label}
        accessibilityLabel={`Dates: ${criteria.dates.label}`}
        icon={Calendar}
        isSelected={criteria.dates !== ANY_DATE}
        onPress={chooseDates}
      />
      {STATUS_OPTIONS.map(({value, label}) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === criteria.status}
          onPress={() => onChange({status: value})}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -SPACING.lg},
  row: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});

export default HistoryFilters;
