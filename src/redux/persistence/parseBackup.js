import {
  COLLECTION_NAMES,
  findCollectionProblem,
  findMissingCollection,
  findRecordProblem,
  findSettingsProblem,
} from '~domain/backupValidation';
import FileError from '~domain/FileError';
import {BACKUP_APP_NAME, countRecords} from './createBackupChunks';
import {
  isNewerVersion,
  isSupportedVersion,
  migrateDataSet,
} from './formatVersion';

const RECORDS_PER_TASK = 500;

const NOT_A_BACKUP_MESSAGE = "This file isn't a DropTally backup.";

const refuseIfDamaged = problem => {
  if (problem) {
    throw new FileError(`This backup is damaged. ${problem}`);
  }
};

const parseJson = text => {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    const hasBackupHeader = text.slice(0, 100).includes(`"${BACKUP_APP_NAME}"`);
    throw new FileError(
      hasBackupHeader
        ? 'This backup is cut short or damaged.'
        : NOT_A_BACKUP_MESSAGE,
    );
  }
};

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve));

const validateRecords = async (dataSet, reportProgress) => {
  const recordCount = countRecords(dataSet);
  let checkedCount = 0;
  for (const name of COLLECTION_NAMES) {
    for (const [index, record] of dataSet[name].entries()) {
      refuseIfDamaged(findRecordProblem(name, record, index));
      checkedCount += 1;
      if (checkedCount % RECORDS_PER_TASK === 0) {
        reportProgress?.(checkedCount / recordCount);
        await yieldToEventLoop();
      }
    }
  }
};

/**
 * Resolves to the migrated, valid {dataSet, exportedAt}, or rejects with a
 * FileError.
 */
const parseBackup = async (text, reportProgress) => {
  const {app, formatVersion, exportedAt, ...content} = parseJson(text) ?? {};
  if (app !== BACKUP_APP_NAME) {
    throw new FileError(NOT_A_BACKUP_MESSAGE);
  }
  if (isNewerVersion(formatVersion)) {
    throw new FileError(
      'This backup is from a newer version of DropTally. Update the app first.',
    );
  }
  refuseIfDamaged(!isSupportedVersion(formatVersion) && 'It has no version.');
  refuseIfDamaged(!Number.isSafeInteger(exportedAt) && 'It has no date.');
  const dataSet = migrateDataSet(content, formatVersion);
  refuseIfDamaged(
    findSettingsProblem(dataSet.settings) ?? findMissingCollection(dataSet),
  );
  await validateRecords(dataSet, reportProgress);
  refuseIfDamaged(findCollectionProblem(dataSet));
  return {dataSet, exportedAt};
};

export default parseBackup;
