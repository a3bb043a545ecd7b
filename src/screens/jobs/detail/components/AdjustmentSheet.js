import AmountField from '~components/forms/AmountField';
import ChoiceField from '~components/forms/ChoiceField';
import FormSheet from '~components/forms/FormSheet';
import {allowBlank, validatePrice} from '~domain/fieldRules';
import {formatPlainAmount, parseAmount} from '~domain/money';
import useSaveForm from '~hooks/useSaveForm';
import {updateJob} from '~redux/slices/jobsSlice';

const SIGN_OPTIONS = [
  {value: 1, label: 'Add'},
  {value: -1, label: 'Deduct'},
];

const AdjustmentSheet = ({job, onClose}) => {
  const form = useSaveForm({
    defaultValues: {
      sign: job.adjustmentCents < 0 ? -1 : 1,
      amount:
        job.adjustmentCents === 0
          ? ''
          : formatPlainAmount(Math.abs(job.adjustmentCents)),
    },
    createAction: ({sign, amount}) => {
      const cents = parseAmount(amount);
      return updateJob({
        jobId: job.id,
        changes: {adjustmentCents: cents ? sign * cents : 0},
      });
    },
    onSaved: onClose,
  });

  return (
    <FormSheet form={form} title="Adjustment" onClose={onClose}>
      <ChoiceField
        control={form.control}
        name="sign"
        label="Add or deduct"
        options={SIGN_OPTIONS}
        isSegmented
      />
      <AmountField
        control={form.control}
        name="amount"
        label="Amount"
        hint="Leave it empty for no adjustment."
        validate={allowBlank(validatePrice)}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
};

export default AdjustmentSheet;
