import {useController} from 'react-hook-form';
import Amount from '~components/base/Amount';
import CheckMark from '~components/controls/CheckMark';
import FieldFrame from '~components/forms/FieldFrame';
import FormSheet from '~components/forms/FormSheet';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import {useCurrency} from '~context/CurrencyContext';
import {createId} from '~domain/id';
import {sumBy} from '~domain/money';
import {allocateExcess} from '~domain/payPeriods';
import {getPaidDate, sumPayments, toPeriod} from '~domain/payStatement';
import useSaveForm from '~hooks/useSaveForm';
import {moveExcess} from '~redux/slices/payStatementsSlice';
import {formatStatementDates} from '../payLabels';

const DEBT_LABELS = {backPay: 'short', retainage: 'retainage'};

const validateSelection = indexes =>
  indexes.length === 0 ? 'Choose what this pay settles.' : undefined;

/**
 * Suggests nothing when the excess could settle the debts in more than one way.
 */
const suggestDebtIndexes = (debts, excessCents) => {
  if (
    debts.length === 1 ||
    sumBy(debts, debt => debt.owedCents) <= excessCents
  ) {
    return [...debts.keys()];
  }
  const exactIndex = debts.findIndex(debt => debt.owedCents === excessCents);
  return exactIndex === -1 ? [] : [exactIndex];
};

const ExcessSheet = ({statement, debts, excessCents, onClose}) => {
  const {formatCents} = useCurrency();
  const allocateTo = indexes =>
    allocateExcess(
      indexes.map(index => debts[index]),
      excessCents,
    );

  const form = useSaveForm({
    defaultValues: {debtIndexes: suggestDebtIndexes(debts, excessCents)},
    createAction: ({debtIndexes}) =>
      moveExcess({
        period: toPeriod(statement),
        date: getPaidDate(statement),
        settlements: allocateTo(debtIndexes).map(({debt, amountCents}) => ({
          statementId: debt.statement.id,
          kind: debt.kind,
          paymentId: createId(),
          amountCents,
        })),
      }),
    onSaved: onClose,
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'debtIndexes',
    rules: {validate: validateSelection},
  });
  const settlements = allocateTo(field.value);

  const renderDebt = (debt, index) => {
    const settlement = settlements.find(item => item.debt === debt);
    const isChecked = settlement !== undefined;
    const otherIndexes = field.value.filter(
      selectedIndex => selectedIndex !== index,
    );
    // A newly checked debt goes first when nothing is left for it.
    const checkedIndexes =
      sumPayments(settlements) === excessCents
        ? [index, ...otherIndexes]
        : [...otherIndexes, index];
    return (
      <ListRow
        key={index}
        role="checkbox"
        aria-checked={isChecked}
        leading={<CheckMark isChecked={isChecked} />}
        title={formatStatementDates(debt.statement)}
        subtitle={`${formatCents(debt.owedCents)} ${DEBT_LABELS[debt.kind]}`}
        value={isChecked && <Amount cents={settlement.amountCents} />}
        onPress={() =>
          field.onChange(isChecked ? otherIndexes : checkedIndexes)
        }
      />
    );
  };

  return (
    <FormSheet
      form={form}
      title={`What does the ${formatCents(excessCents)} settle?`}
      submitLabel={`Move ${formatCents(sumPayments(settlements))}`}
      onClose={onClose}>
      <FieldFrame error={fieldState.error}>
        <ListCard>{debts.map(renderDebt)}</ListCard>
      </FieldFrame>
    </FormSheet>
  );
};

export default ExcessSheet;
