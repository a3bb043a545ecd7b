// Divides the work history into pay periods: the recorded statements, and the
// worked weeks, or parts of weeks, that no statement covers.
import {sumBy} from './money';
import {createPayStatement} from './payStatement';
import {addDays, getPeriodRange, toDateRange, toTimestamp} from './period';

const createUnrecordedStatement = (
  date,
  weekStart,
  previousStatement,
  nextStatement,
) => {
  let {startDate, endDate} = toDateRange(
    getPeriodRange('week', toTimestamp(date), weekStart),
  );
  if (previousStatement && previousStatement.endDate >= startDate) {
    startDate = addDays(previousStatement.endDate, 1);
  }
  if (nextStatement && nextStatement.startDate <= endDate) {
    endDate = addDays(nextStatement.startDate, -1);
  }
  return createPayStatement({id: null, startDate, endDate});
};

/**
 * Returns [{statement, jobCount, earnedCents}], newest first. An unrecorded
 * statement has a null id. `workdays` is [{date, jobCount, earnedCents}] in
 * date order, and may repeat a date.
 */
export const listPayPeriods = (recordedStatements, workdays, weekStart) => {
  const createPeriod = statement => ({statement, jobCount: 0, earnedCents: 0});
  const statements = [...recordedStatements].sort((first, second) =>
    first.startDate < second.startDate ? -1 : 1,
  );
  const recordedPeriods = statements.map(createPeriod);
  const unrecordedPeriods = [];
  let index = 0;

  for (const {date, jobCount, earnedCents} of workdays) {
    while (index < statements.length && statements[index].endDate < date) {
      index += 1;
    }
    const isRecorded =
      index < statements.length && statements[index].startDate <= date;
    const lastUnrecordedDate =
      unrecordedPeriods.at(-1)?.statement.endDate ?? '';
    if (!isRecorded && date > lastUnrecordedDate) {
      unrecordedPeriods.push(
        createPeriod(
          createUnrecordedStatement(
            date,
            weekStart,
            statements[index - 1],
            statements[index],
          ),
        ),
      );
    }
    const period = isRecorded
      ? recordedPeriods[index]
      : unrecordedPeriods.at(-1);
    period.jobCount += jobCount;
    period.earnedCents += earnedCents;
  }

  return [...recordedPeriods, ...unrecordedPeriods].sort((first, second) =>
    first.statement.startDate < second.statement.startDate ? 1 : -1,
  );
};

export const sumPayPeriods = periods => {
  const listByStatus = (...statuses) =>
    periods.filter(period => statuses.includes(period.status));
  const sumOutstanding = list => sumBy(list, period => period.outstandingCents);
  return {
    shortCount: listByStatus('short').length,
    shortCents: sumOutstanding(listByStatus('short')),
    awaitingCents: sumOutstanding(listByStatus('current', 'awaiting')),
    heldCents: sumBy(periods, period => period.heldCents),
  };
};

/**
 * Returns what periods before `statement` are still owed, oldest first:
 * [{statement, kind, owedCents}].
 */
export const listEarlierDebts = (periods, statement) =>
  periods
    .filter(period => period.statement.endDate < statement.startDate)
    .reverse()
    .flatMap(period => [
      {
        statement: period.statement,
        kind: 'backPay',
        owedCents: period.status === 'short' ? period.outstandingCents : 0,
      },
      {
        statement: period.statement,
        kind: 'retainage',
        owedCents: period.heldCents,
      },
    ])
    .filter(debt => debt.owedCents > 0);

/** Spreads `excessCents` over `debts` in order. */
export const allocateExcess = (debts, excessCents) => {
  const settlements = [];
  let remainingCents = excessCents;
  for (const debt of debts) {
    const amountCents = Math.min(debt.owedCents, remainingCents);
    if (amountCents > 0) {
      settlements.push({debt, amountCents});
      remainingCents -= amountCents;
    }
  }
  return settlements;
};
