import History from 'lucide-react-native/icons/history';
import {useDialog} from '~context/DialogContext';
import {usePersistence} from '~context/PersistenceContext';
import {useServices} from '~context/ServicesContext';
import {formatDate, formatTime} from '~domain/dateFormat';
import {LIMITS} from '~domain/limits';
import describeFileError from '~hooks/describeFileError';
import {SAVE_FAILED_MESSAGE} from '~hooks/describeSaveError';
import usePressGuard from '~hooks/usePressGuard';
import {toDataSet} from '~redux/persistence/dataSet';
import parseBackup from '~redux/persistence/parseBackup';
import describeDataSet from './describeDataSet';

const UNCHANGED_MESSAGE = 'Nothing on this phone was changed.';

/** Returns a function that restores a backup file. It works without a store. */
const useBackupRestore = () => {
  const {files} = useServices();
  const {getSavedState, replaceDataSet} = usePersistence();
  const {confirmAction, runWithProgress, showErrorDialog} = useDialog();

  /** Resolves to the valid backup that the user picked, or null. */
  const pickBackup = async () => {
    try {
      return await runWithProgress({
        icon: History,
        title: 'Checking the backup',
        task: async reportProgress => {
          const text = await files.pickTextFile(LIMITS.backupByteCount);
          return text === null ? null : parseBackup(text, reportProgress);
        },
      });
    } catch (error) {
      const cause = describeFileError(error, LIMITS.backupByteCount);
      await showErrorDialog(
        "Couldn't restore",
        `${cause} ${UNCHANGED_MESSAGE}`,
      );
      return null;
    }
  };

  const confirmRestore = async ({dataSet, exportedAt}) => {
    const savedTime = `${formatDate(exportedAt)} at ${formatTime(exportedAt)}`;
    const backupContents = describeDataSet(dataSet);
    const currentContents = getSavedState
      ? `: ${describeDataSet(toDataSet(await getSavedState()))}`
      : '';
    return confirmAction({
      icon: History,
      title: 'Restore this backup?',
      message: `It was saved on ${savedTime}. It holds ${backupContents}.\n\nIt replaces everything on this phone${currentContents}.`,
      confirmLabel: 'Restore',
      isDestructive: true,
    });
  };

  const applyBackup = async ({dataSet, exportedAt}) => {
    const settings = {
      ...dataSet.settings,
      lastBackupAt: exportedAt,
      firstChangeSinceBackupAt: null,
    };
    try {
      await runWithProgress({
        icon: History,
        title: 'Restoring',
        task: () => replaceDataSet({...dataSet, settings}, 'Backup restored'),
      });
    } catch {
      await showErrorDialog(SAVE_FAILED_MESSAGE, UNCHANGED_MESSAGE);
    }
  };

  return usePressGuard(async () => {
    const backup = await pickBackup();
    if (backup && (await confirmRestore(backup))) {
      await applyBackup(backup);
    }
  });
};

export default useBackupRestore;
