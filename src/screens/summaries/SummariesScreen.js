import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {useDeferredValue} from 'react';
import Banner from '~components/feedback/Banner';
import EmptyView from '~components/feedback/EmptyView';
import JobRow from '~components/jobs/JobRow';
import ListScreen from '~components/layout/ListScreen';
import {formatDateTime} from '~domain/dateFormat';
import {joinDetails} from '~domain/text';
import useCsvExport from '~hooks/useCsvExport';
import usePeriodTotals from '~hooks/usePeriodTotals';
import Breakdowns from './components/Breakdowns';
import EarningsChart from './components/EarningsChart';
import PeriodHeader from './components/PeriodHeader';
import PeriodTotalsCard from './components/PeriodTotalsCard';

const renderJob = job => (
  <JobRow
    job={job}
    subtitle={joinDetails(formatDateTime(job.completedAt), job.jobTypeName)}
  />
);

/** Params: `unit`, and a `timestamp` in the period or null to follow today. */
const SummariesScreen = ({navigation, route}) => {
  const {unit, timestamp} = route.params;
  const totals = usePeriodTotals(unit, timestamp);
  const exportCsv = useCsvExport();
  // The totals paint before the rows under them.
  const listedJobs = useDeferredValue(totals.jobs, []);
  const isDay = unit === 'day';

  const jobsSection = {
    key: 'jobs',
    title: 'Jobs',
    data: listedJobs,
    footer: totals.jobs.length === 0 && (
      <EmptyView
        icon={CalendarOff}
        title="No completed jobs"
        message="Jobs show here on the day you finish them."
      />
    ),
  };

  return (
    <ListScreen
      header={
        <PeriodHeader
          unit={unit}
          timestamp={timestamp}
          range={totals.range}
          onChange={navigation.setParams}
        />
      }
      sections={[jobsSection]}
      renderRow={renderJob}
      scrollResetKey={totals.range}>
      <PeriodTotalsCard
        totals={totals}
        onExport={() => exportCsv(unit, totals.range.startTimestamp)}
      />
      {isDay && (
        <Banner
          tone="info"
          message="Daily profit counts day expenses only. Weekly expenses show in the week."
        />
      )}
      {!isDay && (
        <EarningsChart
          unit={unit}
          range={totals.range}
          onOpenPeriod={navigation.setParams}
        />
      )}
      {!isDay && <Breakdowns totals={totals} />}
    </ListScreen>
  );
};

export default SummariesScreen;
