import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import {useSelector} from 'react-redux';
import {useCurrency} from '~context/CurrencyContext';
import {useDialog} from '~context/DialogContext';
import {createNote} from '~domain/job';
import {createPriceLine} from '~domain/jobPay';
import useSave from '~hooks/useSave';
import {selectPriceItems} from '~redux/selectors/catalogSelectors';
import {markVisitMissed} from '~redux/slices/jobsSlice';
import PriceItemSheet from '~screens/pricing/components/PriceItemSheet';

const TRIP_PRICE_NAME =
  /\btrip\b|truck roll|no.?(show|access)|not? ?(one )?home/i;

const TRIP_PAY_DETAIL =
  "Replaces this job's work and equipment. No survey text.";

/** Returns a function that asks how to close `job` when no one was home. */
const useMissedVisit = job => {
  const priceItems = useSelector(selectPriceItems);
  const {openActionMenu, openSheet} = useDialog();
  const {formatCents} = useCurrency();
  const save = useSave();

  const closeJob = tripPrice =>
    save(
      markVisitMissed({
        jobId: job.id,
        tripLine: tripPrice && createPriceLine(tripPrice, 1),
        note: createNote(`No one home for the ${job.jobTypeName} job.`),
      }),
    );

  const addTripPrice = async () => {
    const tripPrice = await openSheet(PriceItemSheet, {
      kind: 'task',
      initialName: 'Trip charge',
    });
    if (tripPrice) {
      await closeJob(tripPrice);
    }
  };

  return () => {
    const tripPrices = priceItems.filter(item =>
      TRIP_PRICE_NAME.test(item.name),
    );
    openActionMenu('No one home', [
      ...tripPrices.map(item => ({
        label: `${item.name} · ${formatCents(item.payCents)}`,
        detail: TRIP_PAY_DETAIL,
        icon: Truck,
        onPress: () => closeJob(item),
      })),
      tripPrices.length === 0 && {
        label: 'Add your trip pay',
        detail: TRIP_PAY_DETAIL,
        icon: Plus,
        onPress: addTripPrice,
      },
      {
        label: 'Cancel with no pay',
        detail: 'The job keeps its work, and can be scheduled again.',
        icon: Ban,
        onPress: () => closeJob(null),
      },
    ]);
  };
};

export default useMissedVisit;
