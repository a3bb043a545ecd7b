import * as v from 'valibot';
import {hasDuplicateName} from './catalog';
import {isActiveStatus} from './jobStatus';
import {LIMITS} from './limits';
import {doDateRangesOverlap} from './period';
import {hasUniqueIds, RECORD_SCHEMAS, SETTINGS_SCHEMA} from './recordSchemas';
import {isOpenShift} from './shift';
import {formatInteger} from './text';

const RECORD_LABELS = {
  priceItems: 'Price',
  equipmentKinds: 'Equipment kind',
  jobs: 'Job',
  expenses: 'Expense',
  shifts: 'Shift',
  payStatements: 'Pay statement',
};

export const COLLECTION_NAMES = Object.keys(RECORD_LABELS);

// valibot's own messages quote the value, which may be a Wi-Fi password.
const findSchemaProblem = (schema, value, subject) => {
  const [issue] = v.safeParse(schema, value, {abortEarly: true}).issues ?? [];
  if (!issue) {
    return undefined;
  }
  return issue.type === 'check'
    ? `${subject} ${issue.message}.`
    : `${subject} has a missing or wrong “${v.getDotPath(issue) ?? 'value'}”.`;
};

// Each function below returns the first problem in the user's words, or
// undefined.

export const findSettingsProblem = settings =>
  findSchemaProblem(SETTINGS_SCHEMA, settings, 'The settings section');

export const findRecordProblem = (collectionName, record, index) =>
  findSchemaProblem(
    RECORD_SCHEMAS[collectionName],
    record,
    `${RECORD_LABELS[collectionName]} ${index + 1}`,
  );

export const findMissingCollection = dataSet => {
  const collectionName = COLLECTION_NAMES.find(
    name => !Array.isArray(dataSet[name]),
  );
  return collectionName && `${RECORD_LABELS[collectionName]}s are missing.`;
};

const hasOverlappingStatements = statements =>
  statements.some((statement, index) =>
    statements
      .slice(0, index)
      .some(other => doDateRangesOverlap(statement, other)),
  );

/** Checks the rules that span records. Each record must already be valid. */
export const findCollectionProblem = dataSet => {
  const {priceItems, equipmentKinds, jobs, shifts, payStatements} = dataSet;
  const problems = [
    ...COLLECTION_NAMES.map(
      name =>
        !hasUniqueIds(dataSet[name]) &&
        `The same ${RECORD_LABELS[name].toLowerCase()} appears twice.`,
    ),
    priceItems.length > LIMITS.priceItemCount &&
      `It has more than ${formatInteger(LIMITS.priceItemCount)} prices.`,
    equipmentKinds.length > LIMITS.equipmentKindCount &&
      `It has more than ${formatInteger(LIMITS.equipmentKindCount)} equipment kinds.`,
    hasDuplicateName(priceItems) && 'Two prices have the same name.',
    hasDuplicateName(equipmentKinds) &&
      'Two equipment kinds have the same name.',
    jobs.filter(job => isActiveStatus(job.status)).length > 1 &&
      'More than one job is under way.',
    shifts.filter(isOpenShift).length > 1 && 'More than one shift is open.',
    hasOverlappingStatements(payStatements) &&
      'Two pay statements cover the same day.',
  ];
  return problems.find(Boolean);
};
