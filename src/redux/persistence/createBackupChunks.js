import {COLLECTION_NAMES} from '~domain/backupValidation';
import {sumBy} from '~domain/money';
import {FORMAT_VERSION} from './formatVersion';

export const BACKUP_APP_NAME = 'DropTally';

const RECORDS_PER_CHUNK = 50;

export const countRecords = dataSet =>
  sumBy(COLLECTION_NAMES, name => dataSet[name].length);

/**
 * Yields the JSON of a backup file in small pieces, so it is never all in
 * memory.
 */
export default function* createBackupChunks(
  dataSet,
  {formatVersion = FORMAT_VERSION, reportProgress} = {},
) {
  const header = {
    app: BACKUP_APP_NAME,
    formatVersion,
    exportedAt: Date.now(),
    settings: dataSet.settings,
  };
  const recordCount = countRecords(dataSet);
  let writtenCount = 0;

  yield JSON.stringify(header).slice(0, -'}'.length);
  for (const name of COLLECTION_NAMES) {
    yield `,\n"${name}":[`;
    for (
      let start = 0;
      start < dataSet[name].length;
      start += RECORDS_PER_CHUNK
    ) {
      const records = dataSet[name].slice(start, start + RECORDS_PER_CHUNK);
      const separator = start === 0 ? '\n' : ',\n';
      yield (
        separator + records.map(record => JSON.stringify(record)).join(',\n')
      );
      writtenCount += records.length;
      reportProgress?.(writtenCount / recordCount);
    }
    yield ']';
  }
  yield '}\n';
}
