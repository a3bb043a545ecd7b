import Text from '~components/base/Text';
import Banner from '~components/feedback/Banner';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import SectionTitle from '~components/layout/SectionTitle';
import {useDialog} from '~context/DialogContext';
import {formatFullDate} from '~domain/dateFormat';
import {toTimestamp} from '~domain/period';
import MileageRateSheet from './MileageRateSheet';

const MileageRates = ({year, rates}) => {
  const {openSheet} = useDialog();
  return (
    <>
      <SectionTitle
        title="Mileage rates"
        action={{
          label: 'Add rate',
          onPress: () => openSheet(MileageRateSheet, {year}),
        }}
      />
      {rates.length === 0 ? (
        <Banner
          tone="info"
          message={`There is no rate for ${year} yet. Add the IRS standard rate to deduct miles.`}
        />
      ) : (
        <ListCard>
          {rates.map(rate => (
            <ListRow
              key={rate.effectiveDate}
              title={`From ${formatFullDate(toTimestamp(rate.effectiveDate))}`}
              value={
                <Text variant="bodyStrong">{`${rate.rateMillsPerMile / 10}¢ a mile`}</Text>
              }
              hasChevron
              onPress={() => openSheet(MileageRateSheet, {year, rate})}
            />
          ))}
        </ListCard>
      )}
    </>
  );
};

export default MileageRates;
