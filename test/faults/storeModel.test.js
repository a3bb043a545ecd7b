// Runs random sequences of saves, storage faults and restarts against the real
// store. The model is the state that the acknowledged saves alone would give.
import fc from 'fast-check';
import {HOUR_MS} from '~domain/period';
import {countUtf8Bytes} from '~domain/text';
import ValidationError from '~domain/ValidationError';
import {
  createInitialDataSet,
  toDataSet,
  toState,
} from '~redux/persistence/dataSet';
import openStore from '~redux/persistence/openStore';
import parseBackup from '~redux/persistence/parseBackup';
import {replaceStoredState} from '~redux/persistence/storedState';
import rootReducer from '~redux/rootReducer';
import createRandom from '../../dev/sampleData/createRandom';
import {buildJob} from '../factories';
import addStorageFaults from '../fakes/addStorageFaults';
import createMemoryStorage, {
  ANDROID_READ_LIMIT_BYTES,
} from '../fakes/createMemoryStorage';
import {buildBackupText, buildState} from '../storageHelpers';
import createRandomAction from './createRandomAction';

const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 5000);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const SEQUENCE_LENGTH = 500;
const SLOW_READ_MS = 10000;

/**
 * Opens the store. Its writes wait in `pendingWrites` until an operation
 * settles them.
 */
const launchProcess = async ({disk}, faults = {}) => {
  const pendingWrites = [];
  const writeEntries = entries =>
    new Promise((resolve, reject) =>
      pendingWrites.push({entries, resolve, reject}),
    );
  const [openedStore] = await Promise.all([
    openStore(addStorageFaults({...disk, writeEntries}, () => faults)),
    jest.advanceTimersByTimeAsync(SLOW_READ_MS),
  ]);
  return {...openedStore, pendingWrites};
};

const recordRefusal = (system, error) => {
  if (
    !(error instanceof ValidationError) &&
    !/^Injected|was replaced/.test(error.message)
  ) {
    system.unexpectedErrors.push(error);
  }
};

const startSave = (system, seed) => {
  const {store, saveAction} = system.process;
  const action = createRandomAction(
    toDataSet(store.getState()),
    createRandom(seed),
  );
  const meta = {timestamp: Date.now()};
  saveAction(action).then(
    () => {
      system.modelState = rootReducer(system.modelState, {...action, meta});
    },
    error => recordRefusal(system, error),
  );
};

const completeWrite = async ({disk, process}) => {
  const write = process.pendingWrites.shift();
  write?.resolve(await disk.writeEntries(write.entries));
};

const failWrite = ({process}) =>
  process.pendingWrites.shift()?.reject(new Error('Injected write failure'));

const expectInvariants = async dataSet => {
  const getLineSum = job =>
    job.lines.reduce((sum, line) => sum + line.unitPayCents * line.qty, 0);
  const mispricedJobs = dataSet.jobs.filter(
    job =>
      job.totalCents < 0 ||
      job.totalCents !== getLineSum(job) + job.adjustmentCents,
  );
  const statementIds = [null, ...dataSet.payStatements.map(({id}) => id)];

  expect(mispricedJobs).toEqual([]);
  expect(
    dataSet.jobs.filter(({status}) => ['onRoute', 'onJob'].includes(status))
      .length,
  ).toBeLessThanOrEqual(1);
  expect(
    dataSet.shifts.filter(({endedAt}) => endedAt === null).length,
  ).toBeLessThanOrEqual(1);
  expect(
    dataSet.expenses.filter(
      ({payStatementId}) => !statementIds.includes(payStatementId),
    ),
  ).toEqual([]);
  await expect(parseBackup(buildBackupText(dataSet))).resolves.toBeDefined();
};

/**
 * Kills the process with its unfinished writes, and checks what the next one
 * reads.
 */
const restartProcess = async (system, seed) => {
  const random = createRandom(seed);
  jest.setSystemTime(Date.now() + random.pickInteger(-1, 30) * HOUR_MS);
  if (random.hasChance(30)) {
    await expect(launchProcess(system, {failReads: true})).rejects.toThrow(
      'Injected',
    );
  }
  system.process = await launchProcess(system, {
    readDelayMs: random.pickItem([0, SLOW_READ_MS - 1]),
  });

  const dataSet = toDataSet(system.process.store.getState());
  expect(system.unexpectedErrors).toEqual([]);
  expect(dataSet).toEqual(toDataSet(system.modelState));
  expect(
    Math.max(...Object.values(system.disk.entries).map(countUtf8Bytes)),
  ).toBeLessThan(ANDROID_READ_LIMIT_BYTES);
  await expectInvariants(dataSet);
};

const startEraseOrRestore = (system, seed) => {
  const state =
    seed % 2 === 0 ? toState(createInitialDataSet()) : system.backupState;
  system.process.replaceState(state).then(
    () => {
      system.modelState = state;
    },
    error => recordRefusal(system, error),
  );
};

const OPERATION_WEIGHTS = [
  [startSave, 90],
  [completeWrite, 80],
  [failWrite, 15],
  [restartProcess, 14],
  [startEraseOrRestore, 1],
];

const operation = fc.tuple(
  fc.oneof(
    ...OPERATION_WEIGHTS.map(([run, weight]) => ({
      arbitrary: fc.constant(run),
      weight,
    })),
  ),
  fc.nat(),
);

const runSequence = async operations => {
  // The first page is nearly full, so the sequence crosses a page boundary.
  const state = buildState({jobs: Array.from({length: 48}, () => buildJob())});
  const system = {
    disk: createMemoryStorage(),
    modelState: state,
    backupState: state,
    unexpectedErrors: [],
  };
  await replaceStoredState(system.disk, state);
  system.process = await launchProcess(system);

  for (const [runOperation, seed] of [...operations, [restartProcess, 0]]) {
    await runOperation(system, seed);
    await jest.advanceTimersByTimeAsync(0);
  }
};

test(
  'after any restart, the data is exactly the acknowledged saves',
  async () => {
    const sequence = fc.array(operation, {
      minLength: SEQUENCE_LENGTH,
      maxLength: SEQUENCE_LENGTH,
    });

    await fc.assert(fc.asyncProperty(sequence, runSequence), {
      seed: SEED,
      numRuns: OPERATION_COUNT / SEQUENCE_LENGTH,
      unbiased: true,
      endOnFailure: true,
    });
  },
  OPERATION_COUNT * 30,
);
