// The row of each section of the statement review.
import Amount from '~components/base/Amount';
import Text from '~components/base/Text';
import toOptions from '~components/controls/toOptions';
import ListRow from '~components/layout/ListRow';
import {useCurrency} from '~context/CurrencyContext';
import {useDialog} from '~context/DialogContext';
import {formatDate} from '~domain/dateFormat';
import {STATUS_LABELS} from '~domain/jobStatus';
import {getRowClassLabels} from '~domain/statementRowClass';
import {joinDetails} from '~domain/text';
import PayStatusBadge from '../../components/PayStatusBadge';
import {formatStatementJob} from '../../payLabels';
import RowAmountSheet from './RowAmountSheet';

export const JobResultRow = ({item: {job, paidCents}}) => {
  const {formatCents} = useCurrency();
  const shortCents = job.totalCents - (paidCents ?? job.totalCents);
  return (
    <ListRow
      title={formatStatementJob(job)}
      subtitle={joinDetails(
        formatDate(job.completedAt),
        paidCents === null
          ? 'check it by hand'
          : `paid ${formatCents(paidCents)}`,
      )}
      value={
        <>
          <Amount cents={job.totalCents} />
          {shortCents !== 0 && (
            <PayStatusBadge
              status={shortCents > 0 ? 'short' : 'overpaid'}
              outstandingCents={shortCents}
            />
          )}
        </>
      }
    />
  );
};

export const OtherPeriodRow = ({item: {job, paidCents}}) => (
  <ListRow
    title={formatStatementJob(job)}
    subtitle={
      job.completedAt === null
        ? `${STATUS_LABELS[job.status]} in the app`
        : `Completed ${formatDate(job.completedAt)}`
    }
    value={<Amount cents={paidCents} />}
  />
);

export const SkippedRow = ({item: row}) => (
  <ListRow
    title={row.text}
    titleColor="textMuted"
    subtitle={`Row ${row.rowNumber}: a title, heading or total`}
  />
);

export const ClassedRow = ({item: row, review}) => {
  const {openMenu} = useDialog();
  const labels = getRowClassLabels(row);

  const chooseRowClass = async () => {
    const rowClass = await openMenu({
      title: 'What is this row?',
      options: toOptions(labels),
      selectedValue: row.rowClass,
    });
    if (rowClass) {
      review.setRowClass(row, rowClass);
    }
  };

  return (
    <ListRow
      title={row.description || row.text}
      subtitle={
        row.rowClass
          ? `${labels[row.rowClass]} · tap to change`
          : 'Tap to say what this is'
      }
      subtitleColor={row.rowClass ? 'link' : 'danger'}
      value={<Amount cents={row.cents} />}
      hasChevron
      onPress={chooseRowClass}
    />
  );
};

export const UnreadableRow = ({item: row, review}) => {
  const {openSheet} = useDialog();

  const correctAmount = async () => {
    const cents = await openSheet(RowAmountSheet, {row});
    if (cents !== undefined) {
      review.correctRow(row, cents);
    }
  };

  return (
    <ListRow
      title={row.text}
      subtitle={`Row ${row.rowNumber}: ${row.problem}`}
      subtitleColor="danger"
      value={
        <Text variant="bodyStrong" color="link">
          Fix
        </Text>
      }
      onPress={correctAmount}
    />
  );
};
