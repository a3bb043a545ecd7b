import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import {useSelector} from 'react-redux';
import Button from '~components/controls/Button';
import EmptyView from '~components/feedback/EmptyView';
import ListScreen from '~components/layout/ListScreen';
import ScreenHeader from '~components/layout/ScreenHeader';
import {ROUTES} from '~constants/routes';
import {useCurrency} from '~context/CurrencyContext';
import {formatDay} from '~domain/dateFormat';
import {sumExpenses} from '~domain/expense';
import {groupByKey} from '~domain/grouping';
import {toTimestamp} from '~domain/period';
import usePeriodTotals from '~hooks/usePeriodTotals';
import useRowCount from '~hooks/useRowCount';
import {selectNewestExpenses} from '~redux/selectors/expenseSelectors';
import ExpenseRow from './components/ExpenseRow';

const renderExpense = expense => <ExpenseRow expense={expense} />;

const ExpensesScreen = ({navigation}) => {
  const {rowCount, showMoreRows} = useRowCount();
  const expenses = useSelector(state => selectNewestExpenses(state, rowCount));
  const week = usePeriodTotals('week');
  const {formatCents} = useCurrency();

  const sections = groupByKey(expenses, expense => expense.date).map(
    ([date, dayExpenses]) => ({
      key: date,
      title: formatDay(toTimestamp(date)),
      detail: formatCents(sumExpenses(dayExpenses)),
      data: dayExpenses,
    }),
  );

  return (
    <ListScreen
      header={
        <ScreenHeader
          title="Expenses"
          subtitle={`${formatCents(week.expensesCents)} this week`}
          exitButton="none"
        />
      }
      sections={sections}
      renderRow={renderExpense}
      onEndReached={expenses.length >= rowCount ? showMoreRows : undefined}
      footer={
        <Button
          label="Add expense"
          icon={Plus}
          variant="accent"
          onPress={() => navigation.navigate(ROUTES.expenseForm)}
        />
      }>
      {expenses.length === 0 && (
        <EmptyView
          icon={Receipt}
          title="No expenses yet"
          message="Add fuel, tools and supplies to see your real profit."
        />
      )}
    </ListScreen>
  );
};

export default ExpensesScreen;
