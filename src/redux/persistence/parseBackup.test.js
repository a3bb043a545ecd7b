import fc from 'fast-check';
import FileError from '~domain/FileError';
import {createNote} from '~domain/job';
import {selectHistory} from '~redux/selectors/historySelectors';
import {selectPayPeriods} from '~redux/selectors/paySelectors';
import {selectTaxYear} from '~redux/selectors/taxSelectors';
import createSampleDataSet from '../../../dev/sampleData/createSampleDataSet';
import {buildExpense, buildJob, buildShift} from '../../../test/factories';
import version1Backup from '../../../test/fixtures/backupVersion1.json';
import {buildBackupText} from '../../../test/storageHelpers';
import {toState} from './dataSet';
import parseBackup from './parseBackup';

// Validation yields to the event loop between batches.
beforeEach(() => jest.useFakeTimers({advanceTimers: true, now: Date.now()}));

test('export then restore returns equal records', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.string({unit: 'binary', maxLength: 40}),
      async (seed, customerName) => {
        const dataSet = createSampleDataSet('sample', seed);
        dataSet.jobs.push(buildJob({customerName}));

        expect((await parseBackup(buildBackupText(dataSet))).dataSet).toEqual(
          dataSet,
        );
      },
    ),
    {seed: 1, numRuns: 10},
  );
});

test('opens a version 1 backup whole', async () => {
  const {app, formatVersion, exportedAt, ...expected} = version1Backup;

  expect((await parseBackup(JSON.stringify(version1Backup))).dataSet).toEqual(
    expected,
  );
});

test('opens a backup that an editor saved with a byte order mark and CRLF', async () => {
  const text = `\uFEFF${buildBackupText({jobs: [buildJob()]}).replaceAll('\n', '\r\n')}`;

  expect((await parseBackup(text)).dataSet.jobs).toHaveLength(1);
});

test.each([
  ['an empty file', '', "isn't a DropTally backup"],
  ['a CSV file', 'Date,Amount', "isn't a DropTally backup"],
  ['other JSON', 'null', "isn't a DropTally backup"],
  ['a truncated backup', buildBackupText().slice(0, -20), 'cut short'],
  [
    'a newer backup',
    JSON.stringify({...version1Backup, formatVersion: 2}),
    'newer version',
  ],
  [
    'a backup without jobs',
    JSON.stringify({...version1Backup, jobs: undefined}),
    'Jobs are missing',
  ],
])('refuses %s with the cause', async (_name, text, cause) => {
  await expect(parseBackup(text)).rejects.toThrow(cause);
});

test.each([
  [
    "Job 1 has a total that doesn't match its lines",
    {jobs: [{...buildJob(), totalCents: 1}]},
  ],
  [
    'Job 1 is too large',
    {
      jobs: [
        buildJob({
          notes: Array.from({length: 20}, () => createNote('x'.repeat(2000))),
        }),
      ],
    },
  ],
  [
    "Job 1 has times that don't match its status",
    {jobs: [buildJob({completedAt: 1})]},
  ],
  ['Job 1 has a missing or wrong “id”', {jobs: [buildJob({id: '__proto__'})]}],
  [
    'The same job appears twice',
    {jobs: [buildJob({id: 'a'}), buildJob({id: 'a'})]},
  ],
  [
    'More than one job is under way',
    {jobs: [buildJob({status: 'onJob'}), buildJob({status: 'onRoute'})]},
  ],
  ['More than one shift is open', {shifts: [buildShift(), buildShift()]}],
  [
    'Expense 1 has a missing or wrong “date”',
    {expenses: [buildExpense({date: '2027-02-30'})]},
  ],
])('refuses a backup where: %s', async (cause, records) => {
  await expect(parseBackup(buildBackupText(records))).rejects.toThrow(cause);
});

test('never quotes a Wi-Fi password in its message', async () => {
  const text = buildBackupText({
    jobs: [buildJob({wifiPassword: ['maple-river']})],
  });

  await expect(parseBackup(text)).rejects.toThrow(
    /^This backup is damaged. Job 1 has a missing or wrong “wifiPassword”.$/,
  );
});

test('a damaged backup is refused or usable, and never crashes', async () => {
  const tokens = JSON.stringify(version1Backup).match(
    /"(?:\\.|[^"\\])*"|[\w.-]+|./g,
  );
  const replacements = fc.oneof(
    fc.constantFrom('', 'null', '[]', '{}', '-1', '1e99', '"x"'),
    fc.json({maxDepth: 1}),
  );

  const openBackup = async text => {
    const state = toState((await parseBackup(text)).dataSet);
    selectHistory(state, {query: 'a', status: null, range: null}, 10);
    selectPayPeriods(state, Date.now());
    return selectTaxYear(state, 2027).profitCents;
  };

  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(tokens.length - 1)),
      replacements,
      async (index, replacement) => {
        const outcome = await openBackup(
          tokens.with(index, replacement).join(''),
        ).catch(error => error);

        expect(outcome instanceof FileError || Number.isInteger(outcome)).toBe(
          true,
        );
      },
    ),
    {seed: 1, numRuns: 3000},
  );
});
