// Builds any action that the screens can save, with random arguments. Many of
// them break a rule, and the store must refuse those.
import {createEquipmentKind, createPriceItem} from '~domain/catalog';
import {createId} from '~domain/id';
import {createNote} from '~domain/job';
import {createDeviceEntry} from '~domain/jobEquipment';
import {createJobTypeSnapshot, createPriceLine} from '~domain/jobPay';
import {
  isActiveStatus,
  NEXT_STATUS,
  STATUS_LABELS,
  STATUS_TIME_FIELDS,
} from '~domain/jobStatus';
import {createWork} from '~domain/jobWork';
import {toPeriod} from '~domain/payStatement';
import {addDays, MINUTE_MS, toDate} from '~domain/period';
import {
  archiveEquipmentKind,
  saveEquipmentKinds,
} from '~redux/slices/equipmentKindsSlice';
import * as expenses from '~redux/slices/expensesSlice';
import * as jobs from '~redux/slices/jobsSlice';
import * as statements from '~redux/slices/payStatementsSlice';
import {archivePriceItem, savePriceItems} from '~redux/slices/priceItemsSlice';
import * as settings from '~redux/slices/settingsSlice';
import * as shifts from '~redux/slices/shiftsSlice';
import {
  buildChargeback,
  buildExpense,
  buildJob,
  buildPayment,
  buildStatement,
  EXTRA_OUTLET,
  MODEM,
  SERVICE_CALL,
} from '../factories';

// Most picks are recent records, so that actions build on each other.
const RECENT_RECORD_COUNT = 3;

const pickArguments = (dataSet, random) => {
  const pickRecord = (records, fallback = {id: createId()}) =>
    records.length === 0
      ? fallback
      : random.pickItem(
          random.hasChance(80) ? records.slice(-RECENT_RECORD_COUNT) : records,
        );
  const date = addDays(toDate(Date.now()), -random.pickInteger(0, 90));
  const job = pickRecord(dataSet.jobs, buildJob());
  return {
    random,
    dataSet,
    job,
    date,
    jobId: job.id,
    pickId: records => pickRecord(records).id,
    cents: random.pickInteger(1, 9000),
    name: `Item ${random.pickInteger(1, 9)}`,
    timestamp: Date.now() - random.pickInteger(-60, 3000) * MINUTE_MS,
    period: toPeriod(
      pickRecord([...dataSet.payStatements, buildStatement(date, 0)]),
    ),
  };
};

const JOB_ACTIONS = [
  ({cents}) => jobs.addJob({job: buildJob({payCents: cents})}),
  () => jobs.addJob({job: buildJob({status: 'completed'})}),
  ({jobId}) => jobs.removeJob({jobId}),
  ({jobId, cents}) =>
    jobs.updateJob({jobId, changes: {adjustmentCents: -cents}}),
  ({jobId}) =>
    jobs.updateJob({
      jobId,
      jobTypeSnapshot: createJobTypeSnapshot(SERVICE_CALL),
    }),
  ({jobId, random}) => {
    const quantities = {
      [EXTRA_OUTLET.id]: random.pickInteger(0, 3),
      [MODEM.id]: random.pickItem([0, 1, 2, 40]),
    };
    return jobs.updateJob({
      jobId,
      work: createWork({
        tasks: [EXTRA_OUTLET],
        equipmentKinds: [MODEM],
        quantities,
      }),
    });
  },
  ({jobId, random}) =>
    jobs.moveJob({jobId, status: random.pickItem(Object.keys(STATUS_LABELS))}),
  ({job, dataSet, random}) =>
    jobs.moveJob({
      jobId: job.id,
      status: NEXT_STATUS[job.status] ?? 'onJob',
      activeJobId: dataSet.jobs.find(({status}) => isActiveStatus(status))?.id,
      shouldStartShift: true,
      shouldCompleteActiveJob: random.hasChance(30),
    }),
  ({jobId, timestamp, random}) =>
    jobs.correctJobTimes({
      jobId,
      changes: {
        [random.pickItem(Object.values(STATUS_TIME_FIELDS))]: timestamp,
      },
    }),
  ({jobId, random}) =>
    jobs.markVisitMissed({
      jobId,
      note: createNote('No one home'),
      tripLine: random.pickItem([null, createPriceLine(EXTRA_OUTLET, 1)]),
    }),
  ({jobId}) => jobs.markSurveySent({jobId}),
  ({jobId}) => jobs.addDevice({jobId, ...createDeviceEntry(MODEM)}),
  ({job, jobId, pickId, name}) =>
    jobs.updateDevice({
      jobId,
      deviceId: pickId(job.equipment),
      changes: {serial: name},
    }),
  ({job, jobId, pickId}) =>
    jobs.removeDevice({jobId, deviceId: pickId(job.equipment)}),
  ({job, jobId}) =>
    jobs.reorderDevices({
      jobId,
      deviceIds: job.equipment.map(({id}) => id).reverse(),
    }),
  // JSON writes each of these characters as 6 bytes, so three notes fill a job.
  ({jobId}) => jobs.addNote({jobId, note: createNote('\u0001'.repeat(2000))}),
  ({job, jobId, pickId, name}) =>
    jobs.updateNote({jobId, noteId: pickId(job.notes), text: name}),
  ({job, jobId, pickId}) => jobs.removeNote({jobId, noteId: pickId(job.notes)}),
];

const STATEMENT_ACTIONS = [
  ({period, cents, date}) =>
    statements.savePayment({period, payment: buildPayment(cents, date)}),
  ({period, dataSet, pickId}) =>
    statements.removePayment({
      period,
      paymentId: pickId(
        dataSet.payStatements.flatMap(({payments}) => payments),
      ),
    }),
  ({period, date}) =>
    statements.setStatementDates({
      period,
      startDate: date,
      endDate: period.endDate,
    }),
  ({period, cents}) =>
    statements.setRetainage({
      period,
      retainageCents: cents,
      retainageReleasedDate: null,
    }),
  ({period, jobId}) =>
    statements.markJobPay({
      period,
      jobId,
      underpayment: {paidCents: 0, note: null},
    }),
  ({period, cents}) =>
    statements.saveDeduction({
      period,
      deduction: buildChargeback(period, cents),
    }),
  ({period, cents, jobId}) =>
    statements.applyStatementMatch({
      period,
      deposit: buildPayment(cents),
      retainageCents: 0,
      underpayments: [{jobId, paidCents: 1}],
      uncheckedJobIds: [],
      deductions: [buildChargeback(period, cents)],
    }),
  ({period, date, cents, dataSet, pickId, random}) => {
    const kind = random.pickItem(['backPay', 'retainage']);
    return statements.moveExcess({
      period,
      date,
      settlements: [
        {
          statementId: pickId(dataSet.payStatements),
          kind,
          paymentId: createId(),
          amountCents: cents,
        },
      ],
    });
  },
  ({period}) => statements.removeStatement({period}),
];

const OTHER_ACTIONS = [
  ({name, cents}) =>
    savePriceItems({
      newItems: [createPriceItem({kind: 'task', name, payCents: cents})],
    }),
  ({dataSet, pickId, name}) =>
    savePriceItems({
      updates: [{id: pickId(dataSet.priceItems), changes: {name}}],
    }),
  ({dataSet, pickId}) => archivePriceItem({id: pickId(dataSet.priceItems)}),
  ({name}) =>
    saveEquipmentKinds({
      newItems: [
        createEquipmentKind({name, category: 'other', payCents: null}),
      ],
    }),
  ({dataSet, pickId}) =>
    archiveEquipmentKind({id: pickId(dataSet.equipmentKinds)}),
  ({date}) => expenses.addExpense({expense: buildExpense({date})}),
  ({dataSet, pickId, cents}) =>
    expenses.updateExpense({
      expenseId: pickId(dataSet.expenses),
      changes: {amountCents: cents},
    }),
  ({dataSet, pickId}) =>
    expenses.removeExpense({expenseId: pickId(dataSet.expenses)}),
  () => shifts.addShift(),
  ({timestamp}) =>
    shifts.addShift({
      startedAt: timestamp - 90 * MINUTE_MS,
      endedAt: timestamp,
    }),
  ({dataSet, pickId}) =>
    shifts.updateShift({
      shiftId: pickId(dataSet.shifts),
      changes: {endedAt: Date.now(), miles: 12.5},
    }),
  ({dataSet, pickId}) => shifts.removeShift({shiftId: pickId(dataSet.shifts)}),
  ({random}) => settings.updateSettings({weekStart: random.pickInteger(0, 6)}),
  ({random}) =>
    settings.setVehicleMethod({year: 2027, usesMileage: random.hasChance(50)}),
  ({cents}) =>
    settings.saveMileageRate({
      effectiveDate: '2027-01-01',
      rateMillsPerMile: cents,
    }),
  () => settings.removeMileageRate({effectiveDate: '2027-01-01'}),
  () => settings.markBackupSaved(),
];

const createRandomAction = (dataSet, random) =>
  random.pickItem([...JOB_ACTIONS, ...STATEMENT_ACTIONS, ...OTHER_ACTIONS])(
    pickArguments(dataSet, random),
  );

export default createRandomAction;
