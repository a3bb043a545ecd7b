import {createEquipmentKind, createPriceItem} from '~domain/catalog';
import {createExpense} from '~domain/expense';
import {createId} from '~domain/id';
import {
  addPeriods,
  getPeriodRange,
  HOUR_MS,
  MINUTE_MS,
  toDate,
} from '~domain/period';
import {DEFAULT_SETTINGS} from '~domain/settings';
import addSampleStatements from './addSampleStatements';
import createRandom from './createRandom';
import createSampleJob from './createSampleJob';
import inflateDataSet from './inflateDataSet';
import {EQUIPMENT, EXPENSES, PRICES} from './vocabulary';

const SIZES = {
  sample: {dayCount: 56, jobCount: Infinity},
  extreme: {dayCount: 56, jobCount: Infinity},
  year: {dayCount: Infinity, jobCount: 2400},
  decade: {dayCount: Infinity, jobCount: 24000},
};

const SLOT_MS = 55 * MINUTE_MS;
const SUNDAY = 0;

const pickFinishedJobFields = (random, onRouteAt, createdAt) => {
  const onJobAt = onRouteAt + random.pickInteger(6, 18) * MINUTE_MS;
  const completedAt = onJobAt + random.pickInteger(20, 35) * MINUTE_MS;
  const fields = {createdAt, scheduledAt: onRouteAt, onRouteAt};
  return random.hasChance(4)
    ? {...fields, status: 'cancelled'}
    : {
        ...fields,
        status: 'completed',
        onJobAt,
        completedAt,
        surveySmsSentAt: completedAt,
      };
};

// The functions below add records to `context`, newest first.

const addWorkday = (context, {startedAt, jobCount, isOpen = false}) => {
  const {random, jobs, expenses, shifts} = context;
  for (let slot = jobCount - 1; slot >= 0; slot -= 1) {
    jobs.push(
      createSampleJob(
        context,
        pickFinishedJobFields(random, startedAt + slot * SLOT_MS, startedAt),
      ),
    );
  }
  for (const {percent, maxCents, ...fields} of EXPENSES) {
    if (random.hasChance(percent)) {
      const amountCents = random.pickInteger(maxCents / 2, maxCents);
      expenses.push(
        createExpense({...fields, date: toDate(startedAt), amountCents}),
      );
    }
  }
  shifts.push({
    id: createId(),
    startedAt,
    endedAt: isOpen ? null : startedAt + (jobCount + 1) * SLOT_MS,
    miles: isOpen ? null : random.pickInteger(45, 130),
  });
};

const addCurrentShift = (context, now) => {
  const startedAt = now - 5 * HOUR_MS;
  const nextHour = Math.ceil(now / HOUR_MS) * HOUR_MS;
  const openJobFields = [
    {scheduledAt: nextHour + 3 * HOUR_MS},
    {scheduledAt: nextHour + HOUR_MS},
    {
      status: 'onJob',
      onRouteAt: now - 56 * MINUTE_MS,
      onJobAt: now - 38 * MINUTE_MS,
    },
  ];
  for (const fields of openJobFields) {
    context.jobs.push(
      createSampleJob(context, {...fields, createdAt: startedAt}),
    );
  }
  addWorkday(context, {startedAt, jobCount: 4, isOpen: true});
};

const addPastDays = (context, {dayCount, jobCount}, now) => {
  for (
    let age = 1;
    age < dayCount && context.jobs.length < jobCount;
    age += 1
  ) {
    const dayStart = getPeriodRange(
      'day',
      addPeriods('day', now, -age),
    ).startTimestamp;
    if (new Date(dayStart).getDay() !== SUNDAY) {
      addWorkday(context, {
        startedAt: dayStart + 7.5 * HOUR_MS,
        jobCount: Math.min(
          context.random.pickInteger(5, 10),
          jobCount - context.jobs.length,
        ),
      });
    }
  }
};

/**
 * Returns a technician's records up to now. `seed` fixes everything but the
 * ids.
 */
const createSampleDataSet = (sizeName, seed = 1) => {
  const now = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  const context = {
    random: createRandom(seed),
    priceItems: PRICES.map(createPriceItem),
    equipmentKinds: EQUIPMENT.map(createEquipmentKind),
    jobs: [],
    expenses: [],
    shifts: [],
  };
  addCurrentShift(context, now);
  addPastDays(context, SIZES[sizeName], now);
  const lastBackupAt = addPeriods('day', now, -16);
  const usualDataSet = {
    settings: {
      ...DEFAULT_SETTINGS,
      standardMileageYears: [new Date(now).getFullYear() - 1],
      lastBackupAt,
      firstChangeSinceBackupAt: lastBackupAt,
    },
    priceItems: context.priceItems,
    equipmentKinds: context.equipmentKinds,
    jobs: context.jobs.reverse(),
    expenses: context.expenses.reverse(),
    shifts: context.shifts.reverse(),
  };
  return addSampleStatements(
    sizeName === 'extreme' ? inflateDataSet(usualDataSet) : usualDataSet,
    now,
  );
};

export default createSampleDataSet;
