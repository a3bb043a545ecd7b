import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import {useDialog} from '~context/DialogContext';
import {useServices} from '~context/ServicesContext';
import {createFileName} from '~domain/fileName';
import {formatCount} from '~domain/text';
import usePressGuard from '~hooks/usePressGuard';
import createBackupChunks, {
  countRecords,
} from '~redux/persistence/createBackupChunks';
import recoverDataSet from '~redux/persistence/recoverDataSet';
import describeDataSet from '~screens/settings/describeDataSet';

const FAILURE_TITLE = "Couldn't save a copy";

const describeLosses = ({keyCount, unreadKeyCount, droppedRecordCount}) => {
  const losses = [
    unreadKeyCount > 0 &&
      `${unreadKeyCount} of ${formatCount(keyCount, 'part')} of your records could not be read.`,
    droppedRecordCount > 0 &&
      `${formatCount(droppedRecordCount, 'damaged record')} had to be left out.`,
  ];
  return losses.filter(Boolean).join(' ') || 'Everything could be read.';
};

/**
 * Returns a function that exports whatever storage can still give as a backup.
 */
const useRecoveryCopy = () => {
  const {storage, files} = useServices();
  const {chooseAction, runWithProgress, showErrorDialog} = useDialog();

  const saveCopy = async () => {
    const recovery = await runWithProgress({
      icon: HardDriveDownload,
      title: 'Reading your records',
      task: reportProgress => recoverDataSet(storage, reportProgress),
    });
    const {dataSet, formatVersion} = recovery;
    if (countRecords(dataSet) === 0) {
      await showErrorDialog(
        FAILURE_TITLE,
        'None of your records could be read. Restart the phone, then try again.',
      );
      return;
    }
    const result = await runWithProgress({
      icon: HardDriveDownload,
      title: 'Writing the copy',
      task: reportProgress =>
        files.exportFile(
          createFileName('backup', 'json'),
          createBackupChunks(dataSet, {formatVersion, reportProgress}),
        ),
    });
    if (result === 'saved') {
      await chooseAction({
        icon: HardDriveDownload,
        tone: 'success',
        title: 'Copy saved',
        message: `It holds ${describeDataSet(dataSet)}, Wi-Fi passwords included. ${describeLosses(recovery)}`,
        choices: [{label: 'OK'}],
      });
    }
  };

  return usePressGuard(() =>
    saveCopy().catch(() =>
      showErrorDialog(
        FAILURE_TITLE,
        'Nothing was changed. Check that the phone has free space, restart it, then try again.',
      ),
    ),
  );
};

export default useRecoveryCopy;
