import {StyleSheet, View} from 'react-native';
import Text from '~components/base/Text';
import ProgressBar from '~components/feedback/ProgressBar';
import {formatDay, formatTime} from '~domain/dateFormat';
import {
  listTimedStatuses,
  STATUS_LABELS,
  STATUS_TIME_FIELDS,
} from '~domain/jobStatus';
import {useToday} from '~hooks/useClock';
import {SPACING} from '~theme/metrics';

const StatusTrack = ({job}) => {
  const today = useToday();
  const reachedStatuses = listTimedStatuses(job);
  return (
    <View style={styles.track}>
      {Object.entries(STATUS_TIME_FIELDS).map(([status, field]) => {
        const isReached = reachedStatuses.includes(status);
        const timestamp = job[field];
        return (
          <View key={status} accessible style={styles.step}>
            <ProgressBar fraction={isReached ? 1 : 0} trackColor="headerFill" />
            <Text
              variant={isReached ? 'captionStrong' : 'caption'}
              color={isReached ? 'onHeader' : 'onHeaderMuted'}
              style={styles.label}>
              {STATUS_LABELS[status]}
            </Text>
            {timestamp !== null && (
              <Text variant="caption" color="onHeaderMuted">
                {timestamp < today && `${formatDay(timestamp)}\n`}
                {formatTime(timestamp)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {flexDirection: 'row', gap: 6},
  step: {flex: 1},
  label: {marginTop: SPACING.xs},
});

export default StatusTrack;
