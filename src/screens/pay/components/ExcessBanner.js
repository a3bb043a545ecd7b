import {useSelector} from 'react-redux';
import Banner from '~components/feedback/Banner';
import {useCurrency} from '~context/CurrencyContext';
import {useDialog} from '~context/DialogContext';
import {listEarlierDebts} from '~domain/payPeriods';
import {getPaidDate} from '~domain/payStatement';
import {useToday} from '~hooks/useClock';
import {selectPayPeriods} from '~redux/selectors/paySelectors';
import ExcessSheet from './ExcessSheet';

/**
 * Offers to credit earlier statements with what this deposit paid beyond its
 * own jobs.
 */
const ExcessBanner = ({
  details: {statement, outstandingCents, markedCents, paidCents},
}) => {
  const today = useToday();
  const periods = useSelector(state => selectPayPeriods(state, today));
  const {openSheet} = useDialog();
  const {formatCents} = useCurrency();
  // Back pay in a deposit can hide this period's own short-paid jobs.
  const excessCents = Math.min(markedCents - outstandingCents, paidCents);
  const debts = listEarlierDebts(periods, statement);
  if (excessCents <= 0 || !getPaidDate(statement) || debts.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="info"
      message={`${formatCents(excessCents)} of this pay may belong to an earlier statement.`}
      action={{
        label: 'Move it',
        onPress: () => openSheet(ExcessSheet, {statement, debts, excessCents}),
      }}
    />
  );
};

export default ExcessBanner;
