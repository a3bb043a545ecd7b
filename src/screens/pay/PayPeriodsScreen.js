import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useSelector} from 'react-redux';
import Amount from '~components/base/Amount';
import EmptyView from '~components/feedback/EmptyView';
import HeaderTotals from '~components/layout/HeaderTotals';
import ListRow from '~components/layout/ListRow';
import ListScreen from '~components/layout/ListScreen';
import ScreenHeader from '~components/layout/ScreenHeader';
import {ROUTES} from '~constants/routes';
import {useCurrency} from '~context/CurrencyContext';
import {createId} from '~domain/id';
import {toPeriod} from '~domain/payStatement';
import {formatCount, joinDetails} from '~domain/text';
import {useToday} from '~hooks/useClock';
import {selectPayPeriods, selectPayTotals} from '~redux/selectors/paySelectors';
import PayStatusBadge from './components/PayStatusBadge';
import {formatStatementDates} from './payLabels';

const PayPeriodsScreen = ({navigation}) => {
  const today = useToday();
  const periods = useSelector(state => selectPayPeriods(state, today));
  const {shortCount, shortCents, awaitingCents, heldCents} = useSelector(
    state => selectPayTotals(state, today),
  );
  const {formatCents} = useCurrency();

  const renderPeriod = ({
    statement,
    jobCount,
    earnedCents,
    paidCents,
    outstandingCents,
    status,
  }) => (
    <ListRow
      title={formatStatementDates(statement)}
      subtitle={joinDetails(
        formatCount(jobCount, 'job'),
        statement.payments.length > 0 &&
          paidCents !== earnedCents &&
          `paid ${formatCents(paidCents)}`,
      )}
      value={
        <>
          <Amount cents={earnedCents} />
          <PayStatusBadge status={status} outstandingCents={outstandingCents} />
        </>
      }
      onPress={() =>
        navigation.navigate(ROUTES.payStatement, {
          ...toPeriod(statement),
          id: statement.id ?? createId(),
        })
      }
    />
  );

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
      renderRow={renderPeriod}>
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
