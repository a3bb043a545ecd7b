import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useSelector} from 'react-redux';
import EmptyView from '~components/feedback/EmptyView';
import HeaderTotals from '~components/layout/HeaderTotals';
import ListScreen from '~components/layout/ListScreen';
import ScreenHeader from '~components/layout/ScreenHeader';
import {useCurrency} from '~context/CurrencyContext';
import {formatCount} from '~domain/text';
import {useToday} from '~hooks/useClock';
import {selectPayPeriods, selectPayTotals} from '~redux/selectors/paySelectors';
import PayPeriodRow from './components/PayPeriodRow';

const PayPeriodsScreen = () => {
  const today = useToday();
  const periods = useSelector(state => selectPayPeriods(state, today));
  const {shortCount, shortCents, awaitingCents, heldCents} = useSelector(
    state => selectPayTotals(state, today),
  );
  const {formatCents} = useCurrency();

  return (
    <ListScreen
      header={
        <ScreenHeader
          title="Check my pay"
          subtitle="Earned against paid, week by week">
          <HeaderTotals
            primary={{
              label: 'Short-paid',
              cents: shortCents,
              detail:
                shortCount > 0
                  ? `On ${formatCount(shortCount, 'statement')}`
                  : 'Nothing to chase',
            }}
            secondary={{
              label: 'Awaiting pay',
              cents: awaitingCents,
              detail: `${formatCents(heldCents)} held`,
            }}
          />
        </ScreenHeader>
      }
      sections={[{key: 'periods', data: periods}]}
      renderRow={period => <PayPeriodRow period={period} today={today} />}>
      {periods.length === 0 && (
        <EmptyView
          icon={BadgeCheck}
          title="Nothing to check yet"
          message="Complete a job, and its week shows here to compare with your pay."
        />
      )}
    </ListScreen>
  );
};

export default PayPeriodsScreen;
