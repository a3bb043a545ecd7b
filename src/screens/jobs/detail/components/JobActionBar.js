import MessageSquare from 'lucide-react-native/icons/message-square';
import Undo from 'lucide-react-native/icons/undo-2';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '~components/controls/Button';
import Banner from '~components/feedback/Banner';
import JobStatusButton from '~components/jobs/JobStatusButton';
import TabBar from '~components/layout/TabBar';
import {useCurrency} from '~context/CurrencyContext';
import {formatDateTime} from '~domain/dateFormat';
import {isOpenStatus} from '~domain/jobStatus';
import useJobStatus from '~hooks/useJobStatus';
import {selectSettings} from '~redux/selectors/settingsSelectors';
import {SPACING} from '~theme/metrics';
import useIsKeyboardLayout from '../useIsKeyboardLayout';

/** The job's next step, above the tab bar. Both give way to the keyboard. */
const JobActionBar = ({job, tabBarProps}) => {
  const {surveySmsEnabled} = useSelector(selectSettings);
  const {runNextStep, stepJobBack} = useJobStatus();
  const {formatCents} = useCurrency();
  const isKeyboardLayout = useIsKeyboardLayout();

  const renderAction = () => {
    const onPress = () => runNextStep(job);
    if (isOpenStatus(job.status)) {
      return (
        <JobStatusButton
          status={job.status}
          detail={formatCents(job.totalCents)}
          onPress={onPress}
        />
      );
    }
    if (job.status === 'cancelled') {
      return (
        <Button
          label="Back to Scheduled"
          icon={Undo}
          variant="secondary"
          onPress={() => stepJobBack(job)}
        />
      );
    }
    if (job.surveySmsSentAt !== null) {
      return (
        <Banner
          tone="success"
          message={`Survey sent · ${formatDateTime(job.surveySmsSentAt)}`}
          action={{label: 'Resend', onPress}}
        />
      );
    }
    return (
      surveySmsEnabled && (
        <Button label="Send survey" icon={MessageSquare} onPress={onPress} />
      )
    );
  };

  if (isKeyboardLayout) {
    return null;
  }
  const action = renderAction();
  return (
    <View>
      {action && <View style={styles.action}>{action}</View>}
      <TabBar {...tabBarProps} />
    </View>
  );
};

const styles = StyleSheet.create({
  action: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});

export default JobActionBar;
