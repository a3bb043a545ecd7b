import {screen} from '@testing-library/react-native';
import {formatPlainAmount} from '~domain/money';
import createRandom from '../../dev/sampleData/createRandom';
import {
  fillFields,
  getControl,
  getTextGroup,
  launchApp,
  pickDateTime,
  pressControls,
} from '../appDriver';
import {buildChargeback, buildCompletedJob, buildStatement} from '../factories';

const WEEK = 'Dec 21 – 27, 2026';

const JOBS = [
  buildCompletedJob('2026-12-21 10:00', 4500, {
    workOrderNumber: '1001',
    outletCount: 2,
    address: '418 Alder Court',
  }),
  buildCompletedJob('2026-12-22 10:00', 2800, {workOrderNumber: '1002'}),
  buildCompletedJob('2026-12-23 10:00', 4125, {workOrderNumber: '1003'}),
];

const STATEMENT_TEXT =
  'WO,Description,Amount\n1001,Install,45.00\n1003,Service,41.25\n987,Chargeback,-28.00\n,Retainage,(8.63)';

const openWeek = async (records, week = WEEK) => {
  const app = await launchApp({jobs: JOBS, ...records});
  await pressControls('More', 'Check my pay', week);
  return app;
};

const saveSheet = async (controls, fields) => {
  await pressControls(...controls);
  await fillFields(fields);
  await pressControls('Save');
};

const reviewStatement = async text => {
  await pressControls('Match a statement');
  await fillFields({'Paste or type the rows': text});
  await pressControls('Review');
};

const recordByHand = async () => {
  await saveSheet(['Add payment'], {'Amount received': '49.62'});
  await saveSheet(['Add deduction'], {Amount: '28'});
  await saveSheet(['Add retainage'], {'Amount held back': '8.63'});
  await saveSheet([/^WO 1001/, 'Short'], {'They paid': '45'});
  await saveSheet([/^WO 1002/], {});
};

const recordByPasting = async () => {
  await reviewStatement(STATEMENT_TEXT);
  await pressControls('Save statement');
};

describe.each([
  ['by hand', recordByHand],
  ['through a pasted statement', recordByPasting],
])('a short week recorded %s', (_name, recordWeek) => {
  beforeEach(async () => {
    await openWeek();
    await recordWeek();
  });

  test('shows 48.00 still owed, all explained', () => {
    expect(getTextGroup('Still owed')).toHaveTextContent(/\$48\.00/);
    expect(
      screen.getByText('The 2 jobs you marked explain all $48.00.'),
    ).toBeOnTheScreen();
  });

  test('shows 8.63 held', async () => {
    await pressControls('Back');

    expect(screen.getByText('$8.63 held')).toBeOnTheScreen();
  });

  test('lowers profit by the 28.00 chargeback', async () => {
    await pressControls('Back', 'Back', 'Home');

    expect(getControl(/^This week:/)).toHaveAccessibleName(
      /net profit -\$28\.00/,
    );
  });

  test('is Paid in full after 48.00 of back pay', async () => {
    await saveSheet(['Add payment'], {'Amount received': '48'});

    expect(screen.getByText('Paid in full')).toBeOnTheScreen();
  });
});

test('a correct week takes one tap once it is open', async () => {
  await openWeek();

  await pressControls('Paid in full', 'Back');

  expect(getControl(WEEK)).toHaveTextContent(/Paid in full/);
});

test('a 48-job statement yields exactly its omissions, 6 taps and a paste from Home', async () => {
  const random = createRandom(7);
  const jobs = Array.from({length: 48}, (_value, index) =>
    buildCompletedJob('2026-12-22 10:00', random.pickInteger(2000, 9000), {
      workOrderNumber: String(5000 + index),
    }),
  );
  const omittedJobs = jobs.filter(() => random.hasChance(12));
  const rows = jobs
    .filter(job => !omittedJobs.includes(job))
    .map(
      job =>
        `WO#00${job.workOrderNumber}\t${formatPlainAmount(job.totalCents)}`,
    );
  const {readStoredData} = await openWeek({jobs});

  await reviewStatement(rows.join('\n'));
  await pressControls('Save statement');

  const [{underpayments}] = (await readStoredData()).payStatements;
  expect(omittedJobs.length).toBeGreaterThan(1);
  expect(underpayments.map(({jobId}) => jobId).sort()).toEqual(
    omittedJobs.map(({id}) => id).sort(),
  );
});

test('a negative row can be ignored', async () => {
  const {readStoredData} = await openWeek();

  await reviewStatement(STATEMENT_TEXT);
  await pressControls('987 Chargeback', 'Ignored', 'Save statement');

  expect((await readStoredData()).expenses).toEqual([]);
});

test('a negative row that names no kind must be classed before saving', async () => {
  const {storage} = await openWeek();

  await reviewStatement('WO,Amount\n1001,65.00\nAdvance,-50.00');
  await pressControls('Save statement');

  expect(
    screen.getByText(/^Say what “Advance,-50.00” is first/),
  ).toBeOnTheScreen();
  expect(storage.writeEntries).not.toHaveBeenCalled();
});

test('the amount column can be changed', async () => {
  await openWeek();

  await reviewStatement(
    'WO,Check,Amount\n1001,65.00,1\n1002,28.00,1\n1003,41.25,1',
  );
  await pressControls('Amount column', 'Check');

  expect(
    screen.getByText('No job with a work order was paid short.'),
  ).toBeOnTheScreen();
});

test('the dispute lists each short job and the total', async () => {
  const underpayments = [
    {jobId: JOBS[0].id, paidCents: 4500, note: 'Outlets not paid'},
  ];
  const {phone} = await openWeek({
    payStatements: [buildStatement('2026-12-21', 11425, {underpayments})],
  });

  await pressControls('Share dispute');

  expect(phone.openedLinks[0].text).toBe(`Hello,

My pay for Dec 21 – 27, 2026 is less than my records show. Could you please check the following?

WO 1001, Dec 21, 2026, 418 Alder Court
Work: Installation, Extra outlet × 2
Expected $65.00, paid $45.00, difference $20.00
Note: Outlets not paid

Total still owed: $20.00

Thank you.`);
});

test('an overpaid statement settles the earlier short one', async () => {
  const jobs = [...JOBS, buildCompletedJob('2026-12-29 10:00', 5000)];
  const payStatements = [
    buildStatement('2026-12-21', 11425),
    buildStatement('2026-12-28', 7000),
  ];
  await openWeek({jobs, payStatements}, 'Overpaid $20.00');

  await pressControls('Move it', 'Move $20.00', 'Back');

  expect(screen.getAllByText('Paid in full')).toHaveLength(2);
});

test('released retainage is no longer held', async () => {
  await openWeek({
    payStatements: [
      buildStatement('2026-12-21', 12425, {retainageCents: 1000}),
    ],
  });

  await pressControls('$10.00 still held');
  await pickDateTime('Released on', '2027-01-08 00:00');
  await pressControls('Save', 'Back');

  expect(screen.getByText('$0.00 held')).toBeOnTheScreen();
});

test('a statement can cover two weeks', async () => {
  await openWeek({
    jobs: [...JOBS, buildCompletedJob('2027-01-03 10:00', 5000)],
  });

  await pressControls(
    'Statement menu',
    'Change the dates',
    'Make it 2 weeks',
    'Save',
  );

  expect(getTextGroup('You earned')).toHaveTextContent(/\$184\.25/);
});

test('a deduction in Expenses opens its statement, and goes when that is deleted', async () => {
  const statement = buildStatement('2026-12-21', 10000);
  await launchApp({
    payStatements: [statement],
    expenses: [buildChargeback(statement, 2800)],
  });

  await pressControls(
    'Expenses',
    'Chargeback',
    'Statement menu',
    'Delete statement',
    'Delete',
  );

  expect(screen.getByText('No expenses yet')).toBeOnTheScreen();
});

describe('an unpaid job that extra pay offsets', () => {
  beforeEach(async () => {
    const underpayments = [{jobId: JOBS[1].id, paidCents: 0, note: null}];
    await openWeek({
      payStatements: [buildStatement('2026-12-21', 13425, {underpayments})],
    });
  });

  test('is flagged on its statement', () => {
    expect(screen.getByText(/^You marked \$28\.00 as short/)).toBeOnTheScreen();
  });

  test('is flagged in the list', async () => {
    await pressControls('Back');

    expect(getControl(WEEK)).toHaveTextContent(/\$28\.00 marked short/);
  });
});
