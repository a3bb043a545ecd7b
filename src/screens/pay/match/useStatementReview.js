import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {calculateDeposit, matchStatement} from '~domain/statementMatch';
import {classifyRows} from '~domain/statementRowClass';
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
  const {payRows, withheldRows} = useMemo(
    () => classifyRows(rows.amountRows, rowClasses, jobsByKey),
    [rows, rowClasses, jobsByKey],
  );
  const match = useMemo(
    () => matchStatement(payRows, periodJobs, jobsByKey),
    [payRows, periodJobs, jobsByKey],
  );

  return {
    ...rows,
    withheldRows,
    match,
    jobsByKey,
    columns,
    depositCents: calculateDeposit(payRows, withheldRows),
    hasChoices: Object.keys({...corrections, ...rowClasses}).length > 0,
    setColumns,
    correctRow: (row, cents) =>
      setCorrections({...corrections, [row.rowNumber]: cents}),
    setRowClass: (row, rowClass) =>
      setRowClasses({...rowClasses, [row.rowNumber]: rowClass}),
  };
};

export default useStatementReview;
