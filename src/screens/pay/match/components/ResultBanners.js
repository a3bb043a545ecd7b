import Banner from '~components/feedback/Banner';
import {useCurrency} from '~context/CurrencyContext';
import {sumBy} from '~domain/money';
import {formatCount} from '~domain/text';

const ResultBanners = ({
  review: {match, unreadableRows, statedNetCents, depositCents},
}) => {
  const {formatCents} = useCurrency();
  const underpaid = [...match.short, ...match.missing];
  const shortText = formatCents(
    sumBy(underpaid, ({job, paidCents}) => job.totalCents - paidCents),
  );

  if (unreadableRows.length > 0) {
    const rowsText = formatCount(unreadableRows.length, 'row');
    return (
      <Banner
        tone="danger"
        message={`${rowsText} could not be read. Unread pay is left out until you fix it below.`}
      />
    );
  }
  return (
    <>
      {underpaid.length > 0 ? (
        <Banner
          tone="warning"
          message={`${shortText} short on ${formatCount(underpaid.length, 'job')}.`}
        />
      ) : (
        <Banner
          tone="success"
          message="No job with a work order was paid short."
        />
      )}
      {statedNetCents !== null && statedNetCents !== depositCents && (
        <Banner
          tone="warning"
          message={`The rows don't add up to the statement's net pay of ${formatCents(statedNetCents)}. Check what each row counts as.`}
        />
      )}
    </>
  );
};

export default ResultBanners;
