import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import {useSelector} from 'react-redux';
import Banner from '~components/feedback/Banner';
import {countDaysBetween} from '~domain/period';
import {isBackupDue} from '~domain/settings';
import {useToday} from '~hooks/useClock';
import {selectSettings} from '~redux/selectors/settingsSelectors';
import useBackupExport from '~screens/settings/useBackupExport';

const BackupReminder = () => {
  const settings = useSelector(selectSettings);
  const today = useToday();
  const exportBackup = useBackupExport();
  if (!isBackupDue(settings, today)) {
    return null;
  }
  const {lastBackupAt} = settings;
  return (
    <Banner
      tone="warning"
      icon={HardDriveDownload}
      message={
        lastBackupAt === null
          ? 'No backup saved yet'
          : `Last backup ${countDaysBetween(lastBackupAt, today)} days ago`
      }
      action={{label: 'Back up', onPress: exportBackup}}
    />
  );
};

export default BackupReminder;
