import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash-2';
import {useSelector} from 'react-redux';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import {useDialog} from '~context/DialogContext';
import {formatDate} from '~domain/dateFormat';
import {selectSettings} from '~redux/selectors/settingsSelectors';
import useBackupExport from '../useBackupExport';
import useBackupRestore from '../useBackupRestore';
import EraseSheet from './EraseSheet';

const DataSettings = () => {
  const {lastBackupAt} = useSelector(selectSettings);
  const exportBackup = useBackupExport();
  const restoreBackup = useBackupRestore();
  const {openSheet} = useDialog();
  return (
    <ListCard>
      <ListRow
        icon={HardDriveDownload}
        title="Export a backup"
        subtitle={
          lastBackupAt === null
            ? 'No backup saved yet'
            : `Last saved ${formatDate(lastBackupAt)}`
        }
        hasChevron
        onPress={exportBackup}
      />
      <ListRow
        icon={History}
        title="Restore from a backup"
        hasChevron
        onPress={restoreBackup}
      />
      <ListRow
        icon={Trash}
        title="Erase all data"
        titleColor="danger"
        hasChevron
        onPress={() => openSheet(EraseSheet)}
      />
    </ListCard>
  );
};

export default DataSettings;
