import toOptions from '~components/controls/toOptions';
import AmountField from '~components/forms/AmountField';
import ChoiceField from '~components/forms/ChoiceField';
import FormSheet from '~components/forms/FormSheet';
import TextField from '~components/forms/TextField';
import {createDeduction, DEDUCTION_KIND_LABELS} from '~domain/expense';
import {validateNote, validatePositiveAmount} from '~domain/fieldRules';
import {formatPlainAmount, parseAmount} from '~domain/money';
import {toDate} from '~domain/period';
import useRemoval from '~hooks/useRemoval';
import useSaveForm from '~hooks/useSaveForm';
import {removeExpense} from '~redux/slices/expensesSlice';
import {saveDeduction} from '~redux/slices/payStatementsSlice';
import JobField from './JobField';

/** Edits `deduction`, or adds one to the statement of `period`. */
const DeductionSheet = ({period, deduction, onClose}) => {
  const {removeWithUndo} = useRemoval();
  const form = useSaveForm({
    defaultValues: {
      amount: deduction ? formatPlainAmount(deduction.amountCents) : '',
      deductionKind: deduction?.deductionKind ?? 'chargeback',
      jobId: deduction?.jobId ?? null,
      note: deduction?.note ?? '',
    },
    createAction: ({amount, note, ...fields}) => {
      const record =
        deduction ??
        createDeduction({payStatementId: period.id, date: toDate(Date.now())});
      return saveDeduction({
        period,
        deduction: {
          ...record,
          ...fields,
          amountCents: parseAmount(amount),
          note: note.trim() || null,
        },
      });
    },
    onSaved: onClose,
  });
  const {control} = form;

  const deleteDeduction = () =>
    removeWithUndo({
      message: 'Deduction deleted',
      action: removeExpense({expenseId: deduction.id}),
      undoAction: saveDeduction({period, deduction}),
      onRemoved: onClose,
    });

  return (
    <FormSheet
      form={form}
      title={deduction ? 'Edit deduction' : 'Add deduction'}
      onDelete={deduction && deleteDeduction}
      onClose={onClose}>
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        hint="Counts as an expense in the week you were paid."
        validate={validatePositiveAmount}
        autoFocus={!deduction}
      />
      <ChoiceField
        control={control}
        name="deductionKind"
        label="Kind"
        options={toOptions(DEDUCTION_KIND_LABELS)}
      />
      <JobField control={control} />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        validate={validateNote}
      />
    </FormSheet>
  );
};

export default DeductionSheet;
