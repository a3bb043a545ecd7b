import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Text from '~components/base/Text';
import Button from '~components/controls/Button';
import ListRow from '~components/layout/ListRow';
import SplitRow from '~components/layout/SplitRow';
import {ROUTES} from '~constants/routes';
import {useCurrency} from '~context/CurrencyContext';
import {formatDay, formatTime} from '~domain/dateFormat';
import {getJobTitle, getSecondaryAddress} from '~domain/job';
import {toDate} from '~domain/period';
import {joinDetails} from '~domain/text';
import {useCurrentMinute} from '~hooks/useClock';

const ScheduledJobRow = ({job, onStart}) => {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const {formatCents} = useCurrency();
  const title = getJobTitle(job);
  const hasTime = job.scheduledAt !== null;
  const isOverdue = hasTime && job.scheduledAt < now;
  const isAnotherDay = hasTime && toDate(job.scheduledAt) !== toDate(now);
  const timeText = hasTime ? formatTime(job.scheduledAt) : 'Any time';

  return (
    <SplitRow
      control={
        <Button
          label="Go"
          accessibilityLabel={`Go to ${title}`}
          variant="secondary"
          isSmall
          onPress={onStart}
          style={styles.goButton}
        />
      }>
      <ListRow
        leading={
          <Text
            variant="captionStrong"
            color={isOverdue ? 'danger' : 'text'}
            align="center"
            style={styles.time}>
            {timeText.replace(' ', '\n')}
          </Text>
        }
        title={title}
        subtitle={joinDetails(
          isOverdue && 'Overdue',
          isAnotherDay && formatDay(job.scheduledAt),
          formatCents(job.totalCents),
          getSecondaryAddress(job),
        )}
        subtitleColor={isOverdue ? 'danger' : 'textMuted'}
        onPress={() => navigation.navigate(ROUTES.jobDetail, {jobId: job.id})}
      />
    </SplitRow>
  );
};

const styles = StyleSheet.create({
  time: {flexShrink: 0, minWidth: 38},
  goButton: {minWidth: 54},
});

export default ScheduledJobRow;
