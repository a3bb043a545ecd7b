import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useSelector} from 'react-redux';
import SearchBox from '~components/controls/SearchBox';
import EmptyView from '~components/feedback/EmptyView';
import JobRow from '~components/jobs/JobRow';
import ListScreen from '~components/layout/ListScreen';
import ScreenHeader from '~components/layout/ScreenHeader';
import {ROUTES} from '~constants/routes';
import {useCurrency} from '~context/CurrencyContext';
import {formatDay} from '~domain/dateFormat';
import {groupByKey} from '~domain/grouping';
import {getJobTimestamp, getSecondaryAddress} from '~domain/job';
import {sumJobTotals} from '~domain/jobPay';
import {toDate, toTimestamp} from '~domain/period';
import {formatCount, joinDetails} from '~domain/text';
import useRowCount from '~hooks/useRowCount';
import {selectHistory} from '~redux/selectors/historySelectors';
import HistoryFilters from './components/HistoryFilters';
import useHistoryFilter from './useHistoryFilter';
import useSearchIndexPreload from './useSearchIndexPreload';

const renderJob = job => (
  <JobRow
    job={job}
    subtitle={joinDetails(job.jobTypeName, getSecondaryAddress(job))}
    hasStatus
  />
);

const HistoryScreen = ({navigation}) => {
  const {criteria, filter, isFiltered, updateCriteria, clearCriteria} =
    useHistoryFilter();
  const {rowCount, showMoreRows} = useRowCount(filter);
  const {jobs, matchCount} = useSelector(state =>
    selectHistory(state, filter, rowCount),
  );
  const {formatCents} = useCurrency();
  const hasMoreJobs = jobs.length < matchCount;
  useSearchIndexPreload();

  const days = groupByKey(jobs, job => toDate(getJobTimestamp(job)));
  const sections = days.map(([date, dayJobs], index) => {
    const isWholeDay =
      !isFiltered && !(hasMoreJobs && index === days.length - 1);
    const earningsCents = sumJobTotals(
      dayJobs.filter(job => job.status === 'completed'),
    );
    return {
      key: date,
      title: formatDay(toTimestamp(date)),
      detail: isWholeDay && `${formatCents(earningsCents)} earned`,
      data: dayJobs,
    };
  });

  const emptyView = isFiltered ? (
    <EmptyView
      icon={SearchX}
      title="No jobs match"
      message="Try fewer words, or another status or date."
      action={{
        label: 'Show all jobs',
        variant: 'secondary',
        onPress: clearCriteria,
      }}
    />
  ) : (
    <EmptyView
      icon={ClipboardList}
      title="No jobs yet"
      message="Every job you add is kept here."
      action={{
        label: 'New job',
        icon: Plus,
        onPress: () => navigation.navigate(ROUTES.jobForm),
      }}
    />
  );

  return (
    <ListScreen
      header={
        <ScreenHeader
          title="History"
          subtitle={formatCount(
            matchCount,
            isFiltered ? 'matching job' : 'job',
          )}
          exitButton="none">
          <SearchBox
            label="Search jobs"
            placeholder="Customer, address, note, serial"
            value={criteria.query}
            onChange={query => updateCriteria({query})}
          />
        </ScreenHeader>
      }
      sections={sections}
      renderRow={renderJob}
      scrollResetKey={filter}
      onEndReached={hasMoreJobs ? showMoreRows : undefined}>
      <HistoryFilters criteria={criteria} onChange={updateCriteria} />
      {matchCount === 0 && emptyView}
    </ListScreen>
  );
};

export default HistoryScreen;
