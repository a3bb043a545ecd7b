import toOptions from '~components/controls/toOptions';
import AmountField from '~components/forms/AmountField';
import ChoiceField from '~components/forms/ChoiceField';
import DateTimeField from '~components/forms/DateTimeField';
import FormScreen from '~components/forms/FormScreen';
import TextField from '~components/forms/TextField';
import {useToast} from '~context/ToastContext';
import {
  createExpense,
  EXPENSE_CATEGORY_LABELS,
  EXPENSE_SCOPE_LABELS,
} from '~domain/expense';
import {validateNote, validatePositiveAmount} from '~domain/fieldRules';
import {formatPlainAmount, parseAmount} from '~domain/money';
import {toDate} from '~domain/period';
import useRemoval from '~hooks/useRemoval';
import useSaveForm from '~hooks/useSaveForm';
import {
  addExpense,
  removeExpense,
  updateExpense,
} from '~redux/slices/expensesSlice';
import {EXPENSE_CATEGORY_ICONS} from './categoryIcons';

const CATEGORY_OPTIONS = toOptions(
  EXPENSE_CATEGORY_LABELS,
  EXPENSE_CATEGORY_ICONS,
);
const SCOPE_OPTIONS = toOptions(EXPENSE_SCOPE_LABELS);

/** Edits the `expense` param, or adds an expense. */
const ExpenseFormScreen = ({navigation, route}) => {
  const expense = route.params?.expense;
  const {removeWithUndo} = useRemoval();
  const {showToast} = useToast();
  const form = useSaveForm({
    defaultValues: {
      amount: expense ? formatPlainAmount(expense.amountCents) : '',
      category: expense?.category ?? 'fuel',
      scope: expense?.scope ?? 'day',
      date: expense?.date ?? toDate(Date.now()),
      note: expense?.note ?? '',
    },
    createAction: ({amount, note, ...fields}) => {
      const changes = {
        ...fields,
        amountCents: parseAmount(amount),
        note: note.trim() || null,
      };
      return expense
        ? updateExpense({expenseId: expense.id, changes})
        : addExpense({expense: createExpense(changes)});
    },
    onSaved: () => {
      navigation.goBack();
      showToast('Expense saved');
    },
  });
  const {control} = form;

  const deleteExpense = () =>
    removeWithUndo({
      message: 'Expense deleted',
      action: removeExpense({expenseId: expense.id}),
      undoAction: addExpense({expense}),
      onRemoved: () => form.finish(navigation.goBack),
    });

  return (
    <FormScreen
      form={form}
      title={expense ? 'Edit expense' : 'Add expense'}
      subtitle="Counts against your profit"
      submitLabel="Save expense"
      onDelete={expense && deleteExpense}>
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        variant="display"
        validate={validatePositiveAmount}
        autoFocus={!expense}
      />
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <ChoiceField
        control={control}
        name="scope"
        label="Counts for"
        options={SCOPE_OPTIONS}
        isSegmented
      />
      <DateTimeField control={control} name="date" label="Date" mode="date" />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        validate={validateNote}
        multiline
      />
    </FormScreen>
  );
};

export default ExpenseFormScreen;
