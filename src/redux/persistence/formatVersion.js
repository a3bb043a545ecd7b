import {MIGRATIONS} from './migrations';

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export const isNewerVersion = formatVersion => formatVersion > FORMAT_VERSION;

export const isSupportedVersion = formatVersion =>
  Number.isInteger(formatVersion) &&
  formatVersion >= 1 &&
  !isNewerVersion(formatVersion);

/** Converts `dataSet` from the supported `formatVersion` to the current one. */
export const migrateDataSet = (dataSet, formatVersion) =>
  MIGRATIONS.slice(formatVersion - 1).reduce(
    (migratedDataSet, migrate) => migrate(migratedDataSet),
    dataSet,
  );
