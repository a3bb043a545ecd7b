import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import Amount from '~components/base/Amount';
import ListRow from '~components/layout/ListRow';
import {ROUTES} from '~constants/routes';
import {useCurrency} from '~context/CurrencyContext';
import {createId} from '~domain/id';
import {toPeriod} from '~domain/payStatement';
import {isShortPayHidden} from '~domain/shortPay';
import {formatCount, joinDetails} from '~domain/text';
import {selectStatementDetails} from '~redux/selectors/paySelectors';
import {formatStatementDates} from '../payLabels';
import PayStatusBadge from './PayStatusBadge';

const PayPeriodRow = ({period, today}) => {
  const {
    statement,
    jobCount,
    earnedCents,
    paidCents,
    outstandingCents,
    status,
  } = period;
  const navigation = useNavigation();
  const {formatCents} = useCurrency();
  const markedCents = useSelector(state =>
    statement.underpayments.length > 0
      ? selectStatementDetails(state, today, statement).markedCents
      : 0,
  );
  const hasHiddenShortPay = isShortPayHidden({markedCents, outstandingCents});
  const paidText =
    statement.payments.length > 0 &&
    paidCents !== earnedCents &&
    `paid ${formatCents(paidCents)}`;

  return (
    <ListRow
      title={formatStatementDates(statement)}
      subtitle={joinDetails(
        formatCount(jobCount, 'job'),
        hasHiddenShortPay
          ? `${formatCents(markedCents)} marked short`
          : paidText,
      )}
      subtitleColor={hasHiddenShortPay ? 'danger' : 'textMuted'}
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
};

export default memo(PayPeriodRow);
