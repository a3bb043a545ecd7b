import Cable from 'lucide-react-native/icons/cable';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import Tags from 'lucide-react-native/icons/tags';
import {useSelector} from 'react-redux';
import Button from '~components/controls/Button';
import ButtonRow from '~components/controls/ButtonRow';
import EmptyView from '~components/feedback/EmptyView';
import ListScreen from '~components/layout/ListScreen';
import useScreenSpace from '~components/layout/useScreenSpace';
import {ROUTES} from '~constants/routes';
import {useCurrency} from '~context/CurrencyContext';
import {sumJobTotals} from '~domain/jobPay';
import {formatCount, joinDetails} from '~domain/text';
import useJobStatus from '~hooks/useJobStatus';
import {
  selectActiveJob,
  selectHasJobs,
  selectScheduledJobs,
} from '~redux/selectors/jobSelectors';
import ActiveJobCard from './components/ActiveJobCard';
import HomeHeader from './components/HomeHeader';
import LongShiftBanner from './components/LongShiftBanner';
import ProfitCard from './components/ProfitCard';
import ScheduledJobRow from './components/ScheduledJobRow';

const HomeScreen = ({navigation}) => {
  const hasJobs = useSelector(selectHasJobs);
  const activeJob = useSelector(selectActiveJob);
  const scheduledJobs = useSelector(selectScheduledJobs);
  const {runNextStep} = useJobStatus();
  const {formatCents} = useCurrency();
  const {isShort} = useScreenSpace();

  const upNextSection = {
    key: 'upNext',
    title: 'Up next',
    detail: joinDetails(
      formatCount(scheduledJobs.length, 'job'),
      formatCents(sumJobTotals(scheduledJobs)),
    ),
    data: scheduledJobs,
  };

  const openSummary = unit =>
    navigation.navigate(ROUTES.summaries, {unit, timestamp: null});

  // In a short window the next step comes before this card.
  const profitCard = <ProfitCard onOpenSummary={openSummary} />;

  return (
    <ListScreen
      header={<HomeHeader onOpenSummary={openSummary} />}
      sections={scheduledJobs.length > 0 ? [upNextSection] : []}
      renderRow={job => (
        <ScheduledJobRow job={job} onStart={() => runNextStep(job)} />
      )}
      footer={
        <ButtonRow>
          <Button
            label="Add expense"
            icon={Receipt}
            variant="secondary"
            onPress={() => navigation.navigate(ROUTES.expenseForm)}
          />
          <Button
            label="New job"
            icon={Plus}
            onPress={() => navigation.navigate(ROUTES.jobForm)}
          />
        </ButtonRow>
      }>
      <LongShiftBanner />
      {!isShort && profitCard}
      {activeJob && (
        <ActiveJobCard
          job={activeJob}
          onAdvance={() => runNextStep(activeJob)}
        />
      )}
      {!hasJobs && (
        <EmptyView
          icon={Cable}
          title="No jobs yet — set up your prices, then add a job"
          action={{
            label: 'Set up prices',
            icon: Tags,
            onPress: () => navigation.navigate(ROUTES.pricing),
          }}
        />
      )}
      {hasJobs && !activeJob && scheduledJobs.length === 0 && (
        <EmptyView
          icon={CalendarCheck}
          title="Nothing up next"
          message="New jobs line up here in time order."
        />
      )}
      {isShort && profitCard}
    </ListScreen>
  );
};

export default HomeScreen;
