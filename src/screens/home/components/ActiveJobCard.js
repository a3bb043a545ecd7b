import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Amount from '~components/base/Amount';
import Text from '~components/base/Text';
import Touchable from '~components/controls/Touchable';
import Hint from '~components/feedback/Hint';
import JobStatusBadge from '~components/jobs/JobStatusBadge';
import JobStatusButton from '~components/jobs/JobStatusButton';
import Card from '~components/layout/Card';
import WrapRow from '~components/layout/WrapRow';
import {ROUTES} from '~constants/routes';
import {useTheme} from '~context/ThemeContext';
import {formatDuration} from '~domain/dateFormat';
import {getJobTitle, getSecondaryAddress} from '~domain/job';
import {STATUS_TIME_FIELDS} from '~domain/jobStatus';
import {joinDetails} from '~domain/text';
import {useCurrentMinute} from '~hooks/useClock';
import {SPACING} from '~theme/metrics';

const ActiveJobCard = ({job, onAdvance}) => {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const elapsedMs = useCurrentMinute() - job[STATUS_TIME_FIELDS[job.status]];
  return (
    <Card style={[styles.card, {borderColor: colors.accent}]}>
      <Touchable
        onPress={() => navigation.navigate(ROUTES.jobDetail, {jobId: job.id})}>
        <WrapRow isSpread style={styles.statusRow}>
          <JobStatusBadge
            status={job.status}
            detail={formatDuration(elapsedMs)}
          />
          <Amount cents={job.totalCents} variant="heading" />
        </WrapRow>
        <Text variant="heading" numberOfLines={2}>
          {getJobTitle(job)}
        </Text>
        <Hint>{joinDetails(job.jobTypeName, getSecondaryAddress(job))}</Hint>
      </Touchable>
      <JobStatusButton status={job.status} onPress={onAdvance} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {padding: 15, borderWidth: 2},
  statusRow: {marginBottom: SPACING.sm},
});

export default ActiveJobCard;
