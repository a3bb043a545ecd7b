import {createId} from './id';
import {sumBy} from './money';
import ValidationError from './ValidationError';

const SOURCE_ORDER = ['jobType', 'task', 'equipment'];

export const calculateLineTotal = line => line.unitPayCents * line.qty;

export const calculateJobTotal = job =>
  sumBy(job.lines, calculateLineTotal) + job.adjustmentCents;

export const sumJobTotals = jobs => sumBy(jobs, job => job.totalCents);

/** Returns `job` with `totalCents` recomputed. Throws if it is negative. */
export const updateJobTotal = job => {
  const totalCents = calculateJobTotal(job);
  if (totalCents < 0) {
    throw new ValidationError('negativeTotal');
  }
  return {...job, totalCents};
};

/** Snapshots the current name and pay of `priceItem` in a job line. */
export const createPriceLine = (priceItem, qty) => ({
  id: createId(),
  source: priceItem.kind,
  priceItemId: priceItem.id,
  name: priceItem.name,
  unitPayCents: priceItem.payCents,
  qty,
});

/** Returns the argument of `applyJobType`. The Custom type has no base line. */
export const createJobTypeSnapshot = jobType => ({
  jobTypeId: jobType.id,
  jobTypeName: jobType.name,
  baseLines: jobType.id === null ? [] : [createPriceLine(jobType, 1)],
});

/**
 * Replaces the type and base line of `job`. Without `snapshot`, returns `job`.
 */
export const applyJobType = (job, snapshot) => {
  if (!snapshot) {
    return job;
  }
  const {jobTypeId, jobTypeName, baseLines} = snapshot;
  const otherLines = job.lines.filter(line => line.source !== 'jobType');
  return {...job, jobTypeId, jobTypeName, lines: [...baseLines, ...otherLines]};
};

/**
 * Orders `lines` for display and merges those of equal source, name and pay.
 */
export const mergeEqualLines = lines => {
  const linesByKey = new Map();
  for (const line of lines) {
    const key = `${line.source}:${line.unitPayCents}:${line.name}`;
    const qty = line.qty + (linesByKey.get(key)?.qty ?? 0);
    linesByKey.set(key, {...line, qty});
  }
  const mergedLines = [...linesByKey.values()];
  return SOURCE_ORDER.flatMap(source =>
    mergedLines.filter(line => line.source === source),
  );
};
