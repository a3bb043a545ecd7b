import Banner from '~components/feedback/Banner';
import {useCurrency} from '~context/CurrencyContext';
import {isShortPayHidden} from '~domain/shortPay';

/** Says how much of a short statement's gap the marked jobs explain. */
const GapBanner = ({
  details: {statement, status, outstandingCents, markedCents, shortPaidJobs},
}) => {
  const {formatCents} = useCurrency();
  if (
    statement.payments.length > 0 &&
    isShortPayHidden({markedCents, outstandingCents})
  ) {
    return (
      <Banner
        tone="warning"
        message={`You marked ${formatCents(markedCents)} as short. Other pay on this statement hides ${outstandingCents > 0 ? 'part of it' : 'it'}.`}
      />
    );
  }
  if (status !== 'short') {
    return null;
  }
  if (markedCents === 0) {
    return (
      <Banner
        tone="warning"
        message={`No job explains the ${formatCents(outstandingCents)} yet. Tap the ones that were paid wrong.`}
      />
    );
  }
  const subject =
    shortPaidJobs.length === 1
      ? 'The job you marked explains'
      : `The ${shortPaidJobs.length} jobs you marked explain`;
  return markedCents === outstandingCents ? (
    <Banner
      tone="success"
      message={`${subject} all ${formatCents(outstandingCents)}.`}
    />
  ) : (
    <Banner
      tone="warning"
      message={`${subject} ${formatCents(markedCents)}. ${formatCents(outstandingCents - markedCents)} is still unexplained.`}
    />
  );
};

export default GapBanner;
