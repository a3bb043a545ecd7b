import {useWatch} from 'react-hook-form';
import toOptions from '~components/controls/toOptions';
import Hint from '~components/feedback/Hint';
import AmountField from '~components/forms/AmountField';
import ChoiceField from '~components/forms/ChoiceField';
import FormSheet from '~components/forms/FormSheet';
import TextField from '~components/forms/TextField';
import AmountLine from '~components/layout/AmountLine';
import Card from '~components/layout/Card';
import {useCurrency} from '~context/CurrencyContext';
import {validateAmount, validateNote} from '~domain/fieldRules';
import {describeWork} from '~domain/jobWork';
import {formatPlainAmount, parseAmount} from '~domain/money';
import {joinDetails} from '~domain/text';
import useSaveForm from '~hooks/useSaveForm';
import {markJobPay} from '~redux/slices/payStatementsSlice';
import {formatStatementJob} from '../payLabels';

const OUTCOME_OPTIONS = toOptions({
  unpaid: 'Not paid',
  short: 'Short',
  paid: 'Paid right',
});

const UnderpaymentSheet = ({period, job, underpayment, onClose}) => {
  const {formatCents} = useCurrency();
  const isPartlyPaid = underpayment?.paidCents > 0;
  const form = useSaveForm({
    defaultValues: {
      outcome: isPartlyPaid ? 'short' : 'unpaid',
      amount: isPartlyPaid ? formatPlainAmount(underpayment.paidCents) : '',
      note: underpayment?.note ?? '',
    },
    createAction: ({outcome, amount, note}) => {
      const paidCents = outcome === 'short' ? parseAmount(amount) : 0;
      return markJobPay({
        period,
        jobId: job.id,
        underpayment:
          outcome === 'paid' ? null : {paidCents, note: note.trim() || null},
      });
    },
    onSaved: onClose,
  });
  const {control} = form;
  const outcome = useWatch({control, name: 'outcome'});

  const validatePaidAmount = text =>
    validateAmount(text) ??
    (parseAmount(text) >= job.totalCents
      ? `Enter less than ${formatCents(job.totalCents)}.`
      : undefined);

  return (
    <FormSheet form={form} title={formatStatementJob(job)} onClose={onClose}>
      <Card>
        <AmountLine label="This job earned" cents={job.totalCents} />
        <Hint>{joinDetails(job.jobTypeName, describeWork(job))}</Hint>
      </Card>
      <ChoiceField
        control={control}
        name="outcome"
        label="On the statement it is"
        options={OUTCOME_OPTIONS}
        isSegmented
      />
      {outcome === 'short' && (
        <AmountField
          control={control}
          name="amount"
          label="They paid"
          validate={validatePaidAmount}
          autoFocus={!isPartlyPaid}
        />
      )}
      {outcome !== 'paid' && (
        <TextField
          control={control}
          name="note"
          label="Note for the office"
          placeholder="Optional"
          validate={validateNote}
        />
      )}
    </FormSheet>
  );
};

export default UnderpaymentSheet;
