import ListChecks from 'lucide-react-native/icons/list-checks';
import Amount from '~components/base/Amount';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import ListScreen from '~components/layout/ListScreen';
import {ROUTES} from '~constants/routes';
import {useDialog} from '~context/DialogContext';
import {formatDate} from '~domain/dateFormat';
import {joinDetails} from '~domain/text';
import BalanceCard from './components/BalanceCard';
import ExcessBanner from './components/ExcessBanner';
import GapBanner from './components/GapBanner';
import PayStatusBadge from './components/PayStatusBadge';
import StatementEntries from './components/StatementEntries';
import StatementFooter from './components/StatementFooter';
import StatementHeader from './components/StatementHeader';
import UnderpaymentSheet from './components/UnderpaymentSheet';
import {formatStatementJob} from './payLabels';
import useStatementDetails from './useStatementDetails';

/** Params: the statement's `id` and, if it is not recorded yet, its dates. */
const PayStatementScreen = ({navigation, route}) => {
  const details = useStatementDetails(route.params);
  const {period, jobs, shortPaidJobs, statement} = details;
  const {openSheet} = useDialog();
  const markedJobs = shortPaidJobs.map(({job}) => job);

  const openMatching = () =>
    navigation.navigate(ROUTES.statementImport, {period});

  const renderJob = job => {
    const underpayment = shortPaidJobs.find(({jobId}) => jobId === job.id);
    return (
      <ListRow
        title={formatStatementJob(job)}
        subtitle={joinDetails(
          formatDate(job.completedAt),
          underpayment?.note ?? job.jobTypeName,
        )}
        subtitleLineCount={2}
        value={
          <>
            <Amount cents={job.totalCents} />
            {underpayment && (
              <PayStatusBadge
                status="short"
                outstandingCents={underpayment.shortCents}
              />
            )}
          </>
        }
        onPress={() =>
          openSheet(UnderpaymentSheet, {period, job, underpayment})
        }
      />
    );
  };

  return (
    <ListScreen
      header={<StatementHeader details={details} onMatch={openMatching} />}
      sections={[
        {
          key: 'jobs',
          title: 'Jobs',
          detail:
            jobs.length > 0
              ? 'Tap a job that was paid wrong'
              : 'None on these dates',
          data: [
            ...markedJobs,
            ...jobs.filter(job => !markedJobs.includes(job)),
          ],
        },
      ]}
      renderRow={renderJob}
      footer={<StatementFooter details={details} />}>
      <BalanceCard details={details} />
      <GapBanner details={details} />
      <ExcessBanner details={details} />
      {statement.payments.length === 0 && (
        <ListCard>
          <ListRow
            icon={ListChecks}
            title="Match a statement"
            subtitle="Paste its rows to check every job"
            hasChevron
            onPress={openMatching}
          />
        </ListCard>
      )}
      <StatementEntries details={details} />
    </ListScreen>
  );
};

export default PayStatementScreen;
