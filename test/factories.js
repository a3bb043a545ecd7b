// Small record builders. Times are local: toLocalTime('2027-01-08 09:00').
import {createEquipmentKind, createPriceItem} from '~domain/catalog';
import {createDeduction, createExpense} from '~domain/expense';
import {createId} from '~domain/id';
import {createJob} from '~domain/job';
import {createDeviceEntry, insertDevice} from '~domain/jobEquipment';
import {
  applyJobType,
  createJobTypeSnapshot,
  createPriceLine,
  updateJobTotal,
} from '~domain/jobPay';
import {createPayStatement} from '~domain/payStatement';
import {addDays} from '~domain/period';
import {DEFAULT_SETTINGS} from '~domain/settings';

export const toLocalTime = text => new Date(text.replace(' ', 'T')).getTime();

export const INSTALLATION = createPriceItem({
  kind: 'jobType',
  name: 'Installation',
  payCents: 4500,
});
export const SERVICE_CALL = createPriceItem({
  kind: 'jobType',
  name: 'Service call',
  payCents: 2800,
});
export const EXTRA_OUTLET = createPriceItem({
  kind: 'task',
  name: 'Extra outlet',
  payCents: 1000,
});
export const MODEM = createEquipmentKind({
  name: 'Modem',
  category: 'modem',
  payCents: 500,
});
export const TV_BOX = createEquipmentKind({
  name: 'TV box',
  category: 'tvBox',
  payCents: 700,
});
export const EXTENDER = createEquipmentKind({
  name: 'Extender',
  category: 'extender',
  payCents: null,
});

const ON_ROUTE_AT = toLocalTime('2027-01-08 09:00');
const ON_JOB_AT = toLocalTime('2027-01-08 09:20');

const TIMES_BY_STATUS = {
  onRoute: {onRouteAt: ON_ROUTE_AT},
  onJob: {onRouteAt: ON_ROUTE_AT, onJobAt: ON_JOB_AT},
  completed: {completedAt: toLocalTime('2027-01-08 10:00')},
};

/**
 * Builds an Installation for Dana Whitfield. `devices` lists equipment kinds,
 * each with an optional `serial`.
 */
export const buildJob = ({
  payCents = INSTALLATION.payCents,
  outletCount = 0,
  devices = [],
  ...fields
} = {}) => {
  let job = createJob({
    customerName: 'Dana Whitfield',
    lines: outletCount > 0 ? [createPriceLine(EXTRA_OUTLET, outletCount)] : [],
    ...TIMES_BY_STATUS[fields.status],
    ...fields,
  });
  for (const {serial = null, ...kind} of devices) {
    const {device, line} = createDeviceEntry(kind);
    job = insertDevice(job, {device: {...device, serial}, line});
  }
  return updateJobTotal(
    applyJobType(job, createJobTypeSnapshot({...INSTALLATION, payCents})),
  );
};

export const buildCompletedJob = (timeText, payCents, fields) =>
  buildJob({
    status: 'completed',
    completedAt: toLocalTime(timeText),
    payCents,
    ...fields,
  });

export const buildExpense = fields =>
  createExpense({
    date: '2027-01-08',
    scope: 'day',
    category: 'fuel',
    amountCents: 2000,
    ...fields,
  });

export const buildShift = (
  startText = '2027-01-08 08:00',
  endText = null,
  miles = null,
) => ({
  id: createId(),
  startedAt: toLocalTime(startText),
  endedAt: endText && toLocalTime(endText),
  miles,
});

/** Builds a data set with the price items and equipment kinds above. */
export const buildDataSet = ({settings, ...collections} = {}) => ({
  settings: {...DEFAULT_SETTINGS, ...settings},
  priceItems: [INSTALLATION, SERVICE_CALL, EXTRA_OUTLET],
  equipmentKinds: [MODEM, TV_BOX, EXTENDER],
  jobs: [],
  expenses: [],
  shifts: [],
  payStatements: [],
  ...collections,
});

export const buildPayment = (amountCents, date = '2027-01-08') => ({
  id: createId(),
  date,
  amountCents,
  kind: 'deposit',
  sourceStatementId: null,
});

/** Builds a one-week statement with a deposit of `depositCents`. */
export const buildStatement = (startDate, depositCents, fields) =>
  createPayStatement({
    id: createId(),
    startDate,
    endDate: addDays(startDate, 6),
    payments: [buildPayment(depositCents)],
    ...fields,
  });

export const buildChargeback = (statement, amountCents) =>
  createDeduction({
    payStatementId: statement.id,
    deductionKind: 'chargeback',
    date: '2027-01-08',
    amountCents,
  });
