import {toPeriod} from '~domain/payStatement';
import {selectPayPeriods} from '~redux/selectors/paySelectors';
import {selectReceivedInYear} from '~redux/selectors/taxSelectors';
import {
  buildChargeback,
  buildCompletedJob,
  buildExpense,
  buildPayment,
  buildStatement,
} from '../../../test/factories';
import {openTestStore} from '../../../test/storageHelpers';
import {
  applyStatementMatch,
  moveExcess,
  removePayment,
  removeStatement,
  savePayment,
  setStatementDates,
} from './payStatementsSlice';

const createRematch = (statement, fields) =>
  applyStatementMatch({
    period: toPeriod(statement),
    deposit: buildPayment(statement.payments[0].amountCents),
    retainageCents: 0,
    underpayments: [],
    uncheckedJobIds: [],
    deductions: [],
    ...fields,
  });

test('refuses dates that overlap another statement', async () => {
  const payStatements = [
    buildStatement('2026-12-14', 0),
    buildStatement('2026-12-21', 0),
  ];
  const {saveAction} = await openTestStore({payStatements});
  const action = setStatementDates({
    period: toPeriod(payStatements[0]),
    startDate: '2026-12-14',
    endDate: '2026-12-21',
  });

  await expect(saveAction(action)).rejects.toMatchObject({
    code: 'periodOverlap',
  });
});

test('a deposit that is entered again does not swap with the back pay', async () => {
  const statement = buildStatement('2026-12-21', 0, {
    payments: [{...buildPayment(2800), kind: 'backPay'}],
  });
  const {saveAction, readStoredData} = await openTestStore({
    payStatements: [statement],
  });

  await saveAction(
    savePayment({
      period: toPeriod(statement),
      payment: {id: 'new', date: '2027-01-01', amountCents: 7100},
    }),
  );

  expect((await readStoredData()).payStatements[0].payments).toMatchObject([
    {kind: 'deposit', amountCents: 7100},
    {kind: 'backPay', amountCents: 2800},
  ]);
});

describe('deductions', () => {
  const statement = buildStatement('2026-12-21', 1000);
  const period = toPeriod(statement);
  const fuel = buildExpense();

  const readExpensesAfter = async action => {
    const {saveAction, readStoredData} = await openTestStore({
      payStatements: [statement],
      expenses: [fuel, buildChargeback(statement, 2800)],
    });
    await saveAction(action);
    return (await readStoredData()).expenses;
  };

  test('go with their deleted statement', async () => {
    expect(await readExpensesAfter(removeStatement({period}))).toEqual([fuel]);
  });

  test('are replaced by a rematch', async () => {
    const deduction = buildChargeback(statement, 500);

    expect(
      await readExpensesAfter(
        createRematch(statement, {deductions: [deduction]}),
      ),
    ).toEqual([fuel, deduction]);
  });

  test('follow the paid date', async () => {
    const payment = {id: statement.payments[0].id, date: '2026-12-31'};

    expect(
      (await readExpensesAfter(savePayment({period, payment})))[1].date,
    ).toBe('2026-12-31');
  });
});

describe('back pay and retainage moved out of a later deposit', () => {
  const earlier = buildStatement('2026-12-14', 7000, {retainageCents: 1000});
  const later = buildStatement('2026-12-21', 13000);

  const openSettledStore = async (releasedCents = 1000) => {
    const {store, saveAction} = await openTestStore({
      jobs: [
        buildCompletedJob('2026-12-15 10:00', 10000),
        buildCompletedJob('2026-12-22 10:00', 10000),
      ],
      payStatements: [earlier, later],
    });
    const settlements = [
      {
        statementId: earlier.id,
        kind: 'backPay',
        paymentId: 'back-pay',
        amountCents: 2000,
      },
      {
        statementId: earlier.id,
        kind: 'retainage',
        paymentId: 'release',
        amountCents: releasedCents,
      },
    ];
    await saveAction(
      moveExcess({period: toPeriod(later), date: '2027-01-08', settlements}),
    );
    return {
      store,
      saveAction,
      getPeriods: () => selectPayPeriods(store.getState(), Date.now()),
    };
  };

  test('settle both statements', async () => {
    const {getPeriods} = await openSettledStore();

    expect(getPeriods()).toMatchObject([
      {status: 'paid'},
      {status: 'paid', heldCents: 0},
    ]);
  });

  test('count once as money received', async () => {
    const {store} = await openSettledStore();

    expect(selectReceivedInYear(store.getState(), 2027)).toBe(20000);
  });

  test('stay moved when the later statement is rematched', async () => {
    const {saveAction, getPeriods} = await openSettledStore();

    await saveAction(createRematch(later));

    expect(getPeriods()).toMatchObject([{status: 'paid'}, {status: 'paid'}]);
  });

  test('can release part of the retainage', async () => {
    const {getPeriods} = await openSettledStore(400);

    expect(getPeriods()[1]).toMatchObject({status: 'paid', heldCents: 600});
  });

  test.each([
    ['is deleted', removeStatement({period: toPeriod(later)})],
    [
      'loses its deposit',
      removePayment({period: toPeriod(later), paymentId: later.payments[0].id}),
    ],
    [
      'is rematched to less',
      createRematch(later, {deposit: buildPayment(10000)}),
    ],
  ])('are owed again when the later statement %s', async (_name, action) => {
    const {saveAction, getPeriods} = await openSettledStore();

    await saveAction(action);

    expect(getPeriods()[1]).toMatchObject({
      outstandingCents: 2000,
      heldCents: 1000,
    });
  });
});
