import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import {useDialog} from '~context/DialogContext';
import {usePersistence} from '~context/PersistenceContext';
import {useServices} from '~context/ServicesContext';
import {useToast} from '~context/ToastContext';
import {createFileName} from '~domain/fileName';
import usePressGuard from '~hooks/usePressGuard';
import useSave from '~hooks/useSave';
import createBackupChunks from '~redux/persistence/createBackupChunks';
import {toDataSet} from '~redux/persistence/dataSet';
import {markBackupSaved} from '~redux/slices/settingsSlice';

/**
 * Returns a function that exports all records through the system save dialog.
 */
const useBackupExport = () => {
  const {files} = useServices();
  const {getSavedState} = usePersistence();
  const {confirmAction, runWithProgress, showErrorDialog} = useDialog();
  const {showToast} = useToast();
  const save = useSave();

  const confirmExport = () =>
    confirmAction({
      icon: HardDriveDownload,
      title: 'Export a backup',
      message:
        "Save it somewhere off this phone, and keep it private. It holds your customers' details and Wi-Fi passwords.",
      confirmLabel: 'Export',
    });

  const writeBackup = async reportProgress => {
    const dataSet = toDataSet(await getSavedState());
    return files.exportFile(
      createFileName('backup', 'json'),
      createBackupChunks(dataSet, {reportProgress}),
    );
  };

  return usePressGuard(async () => {
    if (!(await confirmExport())) {
      return;
    }
    try {
      const result = await runWithProgress({
        icon: HardDriveDownload,
        title: 'Writing your backup',
        task: writeBackup,
      });
      if (result === 'saved') {
        showToast('Backup saved');
        await save(markBackupSaved(), () =>
          showToast("Backup saved, but its date couldn't be recorded", {
            tone: 'info',
          }),
        );
      }
    } catch {
      await showErrorDialog(
        "Couldn't export the backup",
        'Your records are unchanged. Check that the phone has free space, then try again.',
      );
    }
  });
};

export default useBackupExport;
