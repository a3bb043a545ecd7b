import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import Amount from '~components/base/Amount';
import Badge from '~components/feedback/Badge';
import ListRow from '~components/layout/ListRow';
import {ROUTES} from '~constants/routes';
import {describeExpense, EXPENSE_CATEGORY_LABELS} from '~domain/expense';
import {EXPENSE_CATEGORY_ICONS} from '../categoryIcons';

const ExpenseRow = ({expense}) => {
  const navigation = useNavigation();

  // A deduction belongs to its pay statement, and is edited there.
  const openExpense = () =>
    expense.payStatementId
      ? navigation.navigate(ROUTES.payStatement, {id: expense.payStatementId})
      : navigation.navigate(ROUTES.expenseForm, {expense});

  return (
    <ListRow
      icon={EXPENSE_CATEGORY_ICONS[expense.category]}
      title={EXPENSE_CATEGORY_LABELS[expense.category]}
      subtitle={describeExpense(expense)}
      subtitleLineCount={2}
      value={
        <>
          <Amount cents={expense.amountCents} />
          {expense.scope === 'week' && <Badge label="Week" tone="info" />}
        </>
      }
      onPress={openExpense}
    />
  );
};

export default memo(ExpenseRow);
