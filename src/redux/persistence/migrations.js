/**
 * MIGRATIONS[n - 1] converts a data set from format version n to n + 1.
 * Appending a function raises the format version of storage and of backups.
 */
export const MIGRATIONS = [];
