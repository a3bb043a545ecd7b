import {useSelector} from 'react-redux';
import DateTimeField from '~components/forms/DateTimeField';
import FormSheet from '~components/forms/FormSheet';
import TextField from '~components/forms/TextField';
import {formatFullDate} from '~domain/dateFormat';
import {listMileageRates, validateMileageRate} from '~domain/mileage';
import {parseTenths} from '~domain/miles';
import {toTimestamp} from '~domain/period';
import useRemoval from '~hooks/useRemoval';
import useSaveForm from '~hooks/useSaveForm';
import {selectSettings} from '~redux/selectors/settingsSelectors';
import {removeMileageRate, saveMileageRate} from '~redux/slices/settingsSlice';

/** Edits `rate`, or adds a rate to `year`. */
const MileageRateSheet = ({year, rate, onClose}) => {
  const {customMileageRates} = useSelector(selectSettings);
  const {removeWithUndo} = useRemoval();
  const form = useSaveForm({
    defaultValues: {
      centsPerMile: rate ? String(rate.rateMillsPerMile / 10) : '',
      effectiveDate: rate?.effectiveDate ?? `${year}-01-01`,
    },
    createAction: ({centsPerMile, effectiveDate}) =>
      saveMileageRate({
        effectiveDate,
        rateMillsPerMile: parseTenths(centsPerMile),
      }),
    onSaved: onClose,
  });

  const validateNewDate = date => {
    if (!date.startsWith(`${year}-`)) {
      return `Choose a day in ${year}.`;
    }
    const isTaken = listMileageRates(year, customMileageRates).some(
      ({effectiveDate}) => effectiveDate === date,
    );
    return isTaken ? 'A rate already starts on this day.' : undefined;
  };

  const deleteRate = () =>
    removeWithUndo({
      message: 'Your rate was removed',
      action: removeMileageRate(rate),
      undoAction: saveMileageRate(rate),
      onRemoved: onClose,
    });

  return (
    <FormSheet
      form={form}
      title={
        rate
          ? `Rate from ${formatFullDate(toTimestamp(rate.effectiveDate))}`
          : `Mileage rate for ${year}`
      }
      onDelete={customMileageRates.includes(rate) && deleteRate}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="centsPerMile"
        label="Cents per mile"
        hint="The IRS publishes the standard rate at irs.gov."
        validate={validateMileageRate}
        keyboardType="decimal-pad"
        autoFocus
      />
      {!rate && (
        <DateTimeField
          control={form.control}
          name="effectiveDate"
          label="Starts on"
          mode="date"
          validate={validateNewDate}
        />
      )}
    </FormSheet>
  );
};

export default MileageRateSheet;
