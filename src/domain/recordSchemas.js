// The stored form of every record, as restore checks it. The message of each
// `v.check` is shown to the user as the cause of a refusal.
import * as v from 'valibot';
import {EQUIPMENT_CATEGORY_LABELS, PRICE_KIND_LABELS} from './catalog';
import {
  DEDUCTION_KIND_LABELS,
  EXPENSE_CATEGORY_LABELS,
  EXPENSE_SCOPE_LABELS,
} from './expense';
import {calculateJobTotal} from './jobPay';
import {STATUS_LABELS, STATUS_TIME_FIELDS} from './jobStatus';
import {LIMITS} from './limits';
import {PAYMENT_KIND_LABELS} from './payStatement';
import {toDate, toTimestamp} from './period';
import {APPEARANCE_LABELS} from './settings';
import {isShiftInOrder} from './shift';
import {countJsonBytes} from './text';

const MAX_TIMESTAMP = Date.UTC(10000, 0, 2);

const createIntegerSchema = (min, max) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const createTextSchema = maxLength =>
  v.pipe(v.string(), v.maxLength(maxLength));
const createKeySchema = labels => v.picklist(Object.keys(labels));

export const hasUniqueIds = items =>
  new Set(items.map(item => item.id)).size === items.length;

// Ids are object keys, so "constructor" and the like are not ids.
const id = v.pipe(
  v.string(),
  v.regex(/^[\w-]{1,64}$/),
  v.notValues(Object.getOwnPropertyNames(Object.prototype)),
);
const timestamp = createIntegerSchema(-MAX_TIMESTAMP, MAX_TIMESTAMP);
const date = v.custom(
  value =>
    typeof value === 'string' &&
    /^\d{4}-/.test(value) &&
    toDate(toTimestamp(value)) === value,
);
const name = createTextSchema(LIMITS.nameLength);
const noteText = createTextSchema(LIMITS.noteLength);
const priceCents = createIntegerSchema(0, LIMITS.priceCents);
const cents = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);

const createListSchema = entries =>
  v.pipe(
    v.array(v.object({id, ...entries})),
    v.check(hasUniqueIds, 'lists the same item twice'),
  );

const createRecordSchema = (entries, ...checks) =>
  v.pipe(
    v.strictObject(entries),
    v.check(
      record => countJsonBytes(record) <= LIMITS.storedRecordByteCount,
      'is too large',
    ),
    ...checks,
  );

const hasStatusTime = job => {
  const field = STATUS_TIME_FIELDS[job.status];
  const isCompleted = job.status === 'completed';
  return (
    (!field || job[field] !== null) && (isCompleted || job.completedAt === null)
  );
};

const hasLineSource = (line, job) =>
  line.source === 'equipment'
    ? job.equipment.some(device => device.id === line.jobEquipmentId)
    : line.priceItemId !== undefined;

const jobSchema = createRecordSchema(
  {
    id,
    customerName: name,
    customerPhone: v.pipe(v.string(), v.regex(/^\+?\d{0,15}$/)),
    address: createTextSchema(LIMITS.addressLength),
    workOrderNumber: name,
    jobTypeId: v.nullable(id),
    jobTypeName: name,
    status: createKeySchema(STATUS_LABELS),
    scheduledAt: v.nullable(timestamp),
    onRouteAt: v.nullable(timestamp),
    onJobAt: v.nullable(timestamp),
    completedAt: v.nullable(timestamp),
    lines: createListSchema({
      source: v.picklist(['jobType', 'task', 'equipment']),
      priceItemId: v.optional(id),
      jobEquipmentId: v.optional(id),
      name,
      unitPayCents: priceCents,
      qty: createIntegerSchema(1, LIMITS.taskQuantity),
    }),
    equipment: createListSchema({
      equipmentKindId: id,
      name,
      serial: v.nullable(name),
      active: v.boolean(),
      position: createIntegerSchema(0, LIMITS.jobDeviceCount - 1),
    }),
    notes: createListSchema({text: noteText, createdAt: timestamp}),
    adjustmentCents: createIntegerSchema(-LIMITS.priceCents, LIMITS.priceCents),
    totalCents: cents,
    surveySmsSentAt: v.nullable(timestamp),
    wifiSsid: v.nullable(v.string()),
    wifiPassword: v.nullable(v.string()),
    createdAt: timestamp,
    updatedAt: timestamp,
  },
  v.check(
    job => job.totalCents === calculateJobTotal(job),
    "has a total that doesn't match its lines",
  ),
  v.check(hasStatusTime, "has times that don't match its status"),
  v.check(
    job => job.lines.every(line => hasLineSource(line, job)),
    'has a pay line that belongs to nothing',
  ),
  v.check(
    job => job.equipment.every((device, index) => device.position === index),
    'has equipment out of order',
  ),
);

export const SETTINGS_SCHEMA = createRecordSchema({
  weekStart: createIntegerSchema(0, 6),
  currency: createTextSchema(LIMITS.currencySymbolLength),
  appearance: createKeySchema(APPEARANCE_LABELS),
  surveySmsEnabled: v.boolean(),
  surveyTemplate: createTextSchema(LIMITS.templateLength),
  wifiTemplate: createTextSchema(LIMITS.templateLength),
  setAsidePercent: createIntegerSchema(0, 100),
  customMileageRates: v.array(
    v.object({
      effectiveDate: date,
      rateMillsPerMile: createIntegerSchema(1, LIMITS.mileageRateMills),
    }),
  ),
  standardMileageYears: v.array(createIntegerSchema(1, 9999)),
  lastBackupAt: v.nullable(timestamp),
  firstChangeSinceBackupAt: v.nullable(timestamp),
});

/** The schema of one record in each collection. */
export const RECORD_SCHEMAS = {
  priceItems: createRecordSchema({
    id,
    kind: createKeySchema(PRICE_KIND_LABELS),
    name,
    payCents: priceCents,
    isPayUnset: v.boolean(),
    archived: v.boolean(),
    createdAt: timestamp,
  }),
  equipmentKinds: createRecordSchema({
    id,
    name,
    category: createKeySchema(EQUIPMENT_CATEGORY_LABELS),
    payCents: v.nullable(priceCents),
    archived: v.boolean(),
  }),
  jobs: jobSchema,
  expenses: createRecordSchema({
    id,
    date,
    scope: createKeySchema(EXPENSE_SCOPE_LABELS),
    category: createKeySchema(EXPENSE_CATEGORY_LABELS),
    amountCents: createIntegerSchema(0, LIMITS.amountCents),
    note: v.nullable(noteText),
    payStatementId: v.nullable(id),
    deductionKind: v.nullable(createKeySchema(DEDUCTION_KIND_LABELS)),
    jobId: v.nullable(id),
  }),
  shifts: createRecordSchema(
    {
      id,
      startedAt: timestamp,
      endedAt: v.nullable(timestamp),
      miles: v.nullable(
        v.pipe(v.number(), v.minValue(0), v.maxValue(LIMITS.shiftMiles)),
      ),
    },
    v.check(isShiftInOrder, 'ends before it starts'),
  ),
  payStatements: createRecordSchema(
    {
      id,
      startDate: date,
      endDate: date,
      payments: createListSchema({
        kind: createKeySchema(PAYMENT_KIND_LABELS),
        date,
        amountCents: cents,
        sourceStatementId: v.nullable(id),
      }),
      retainageCents: cents,
      retainageReleasedDate: v.nullable(date),
      underpayments: v.array(
        v.object({jobId: id, paidCents: cents, note: v.nullable(noteText)}),
      ),
    },
    v.check(
      statement => statement.startDate <= statement.endDate,
      'ends before it starts',
    ),
  ),
};
