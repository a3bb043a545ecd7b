import {formatCount} from '~domain/text';
import {
  JobResultRow,
  ClassedRow,
  OtherPeriodRow,
  SkippedRow,
  UnreadableRow,
} from './components/ReviewRows';

const createJobSection = (title, results, Row = JobResultRow) => ({
  key: title,
  title,
  detail: formatCount(results.length, 'job'),
  data: results.map(result => ({...result, id: result.job.id})),
  Row,
});

const createRowSection = (title, rows, Row) => ({
  key: title,
  title,
  detail: formatCount(rows.length, 'row'),
  data: rows.map(row => ({...row, id: String(row.rowNumber)})),
  Row,
});

/** Returns the non-empty sections of a review, the most pressing first. */
const listReviewSections = ({
  match,
  withheldRows,
  unreadableRows,
  skippedRows,
}) =>
  [
    createRowSection('Could not be read', unreadableRows, UnreadableRow),
    createRowSection('Taken off your pay', withheldRows, ClassedRow),
    createJobSection('Missing from the statement', match.missing),
    createJobSection('Paid short', match.short),
    createJobSection('Overpaid', match.overpaid),
    createJobSection('From another period', match.otherPeriod, OtherPeriodRow),
    createRowSection('Not in the app', match.notInApp, ClassedRow),
    createJobSection('Jobs with no work order', match.noWorkOrder),
    createJobSection('Paid right', match.paidRight),
    createRowSection('Skipped', skippedRows, SkippedRow),
  ].filter(section => section.data.length > 0);

export default listReviewSections;
