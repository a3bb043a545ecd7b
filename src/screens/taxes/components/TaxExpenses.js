import Amount from '~components/base/Amount';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import SectionTitle from '~components/layout/SectionTitle';
import {useCurrency} from '~context/CurrencyContext';
import {EXPENSE_CATEGORY_LABELS, sumExpenses} from '~domain/expense';
import {sumExpensesByCategory} from '~domain/summary';
import {isVehicleCategory} from '~domain/tax';
import {SCHEDULE_C_LINES} from '~domain/taxData';
import {EXPENSE_CATEGORY_ICONS} from '~screens/expenses/categoryIcons';

const TaxExpenses = ({taxYear: {expenses, usesMileage}}) => {
  const {formatCents} = useCurrency();
  return (
    <>
      <SectionTitle
        title="Expenses by category"
        detail={formatCents(sumExpenses(expenses))}
      />
      <ListCard>
        {sumExpensesByCategory(expenses).map(({key: category, cents}) => {
          const isReplaced = usesMileage && isVehicleCategory(category);
          return (
            <ListRow
              key={category}
              icon={EXPENSE_CATEGORY_ICONS[category]}
              title={EXPENSE_CATEGORY_LABELS[category]}
              subtitle={
                isReplaced
                  ? `Mileage replaces it on line ${SCHEDULE_C_LINES[category]}`
                  : `Schedule C line ${SCHEDULE_C_LINES[category]}`
              }
              value={
                <Amount
                  cents={cents}
                  color={isReplaced ? 'textMuted' : 'text'}
                />
              }
            />
          );
        })}
      </ListCard>
    </>
  );
};

export default TaxExpenses;
