import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import {StyleSheet, View} from 'react-native';
import Text from '~components/base/Text';
import IconButton from '~components/controls/IconButton';
import JobStatusBadge from '~components/jobs/JobStatusBadge';
import ScreenHeader from '~components/layout/ScreenHeader';
import useScreenSpace from '~components/layout/useScreenSpace';
import {formatDateTime} from '~domain/dateFormat';
import {formatWorkOrder, getJobTitle} from '~domain/job';
import {joinDetails} from '~domain/text';
import useLinks from '~hooks/useLinks';
import {SPACING} from '~theme/metrics';
import useIsKeyboardLayout from '../useIsKeyboardLayout';
import useJobMenu from '../useJobMenu';
import StatusTrack from './StatusTrack';

const JobHeader = ({job}) => {
  const openJobMenu = useJobMenu(job);
  const {openDialer, openDirections} = useLinks();
  const isKeyboardLayout = useIsKeyboardLayout();
  const isCompact = useScreenSpace().isShort || isKeyboardLayout;
  const hasScheduledTime =
    job.status === 'scheduled' && job.scheduledAt !== null;

  return (
    <ScreenHeader
      title={getJobTitle(job)}
      subtitle={
        !isKeyboardLayout && joinDetails(job.jobTypeName, formatWorkOrder(job))
      }
      maxLineCount={isCompact ? 1 : 2}
      trailing={
        <IconButton label="Job menu" icon={Ellipsis} onPress={openJobMenu} />
      }>
      {!isKeyboardLayout && (
        <View style={styles.row}>
          <View style={styles.status}>
            <JobStatusBadge
              status={job.status}
              detail={hasScheduledTime && formatDateTime(job.scheduledAt)}
            />
            {job.address !== '' && (
              <Text color="onHeader" numberOfLines={2} style={styles.address}>
                {job.address}
              </Text>
            )}
          </View>
          {job.customerPhone !== '' && (
            <IconButton
              label="Call"
              icon={Phone}
              onPress={() => openDialer(job.customerPhone)}
            />
          )}
          {job.address !== '' && (
            <IconButton
              label="Directions"
              icon={Navigation}
              onPress={() => openDirections(job.address)}
            />
          )}
        </View>
      )}
      {!isCompact && <StatusTrack job={job} />}
    </ScreenHeader>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  status: {flex: 1, alignItems: 'flex-start', gap: SPACING.xs},
  address: {alignSelf: 'stretch'},
});

export default JobHeader;
