import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {
  calculateDeposit,
  matchStatement,
  suggestRowClass,
} from '~domain/statementMatch';
import {sortStatementRows} from '~domain/statementRows';
import {selectJobsByWorkOrder} from '~redux/selectors/jobSelectors';

/** Matches `table` against `periodJobs`, under the user's choices so far. */
const useStatementReview = (table, periodJobs) => {
  const jobsByKey = useSelector(selectJobsByWorkOrder);
  const [columns, setColumns] = useState(table.suggestedColumns);
  const [corrections, setCorrections] = useState({});
  const [rowClasses, setRowClasses] = useState({});

  const rows = useMemo(
    () => sortStatementRows(table, columns, corrections),
    [table, columns, corrections],
  );
  const match = useMemo(
    () => matchStatement(rows.payRows, periodJobs, jobsByKey),
    [rows, periodJobs, jobsByKey],
  );
  const negativeRows = rows.negativeRows.map(row => ({
    ...row,
    rowClass: rowClasses[row.rowNumber] ?? suggestRowClass(row),
  }));

  return {
    ...rows,
    negativeRows,
    match,
    jobsByKey,
    columns,
    depositCents: calculateDeposit(rows.payRows, negativeRows),
    hasChoices: Object.keys({...corrections, ...rowClasses}).length > 0,
    setColumns,
    correctRow: (row, cents) =>
      setCorrections({...corrections, [row.rowNumber]: cents}),
    setRowClass: (row, rowClass) =>
      setRowClasses({...rowClasses, [row.rowNumber]: rowClass}),
  };
};

export default useStatementReview;
