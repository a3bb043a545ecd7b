import Hint from '~components/feedback/Hint';
import DateTimeField from '~components/forms/DateTimeField';
import FormFooter from '~components/forms/FormFooter';
import useDiscardGuard from '~components/forms/useDiscardGuard';
import AmountLine from '~components/layout/AmountLine';
import Card from '~components/layout/Card';
import ListScreen from '~components/layout/ListScreen';
import ScreenHeader from '~components/layout/ScreenHeader';
import {createId} from '~domain/id';
import {getPaidDate} from '~domain/payStatement';
import {toDate} from '~domain/period';
import {toMatchRecords} from '~domain/statementMatch';
import useSaveForm from '~hooks/useSaveForm';
import {applyStatementMatch} from '~redux/slices/payStatementsSlice';
import {formatStatementDates} from '../payLabels';
import useStatementDetails from '../useStatementDetails';
import ColumnChoices from './components/ColumnChoices';
import ResultBanners from './components/ResultBanners';
import listReviewSections from './listReviewSections';
import useStatementReview from './useStatementReview';

const StatementReviewScreen = ({navigation, route}) => {
  const {table} = route.params;
  const {period, statement, jobs, isRecorded} = useStatementDetails(
    route.params.period,
  );
  const review = useStatementReview(table, jobs);
  const unclassedRow = review.withheldRows.find(row => row.rowClass === null);
  const form = useSaveForm({
    defaultValues: {paidDate: getPaidDate(statement) ?? toDate(Date.now())},
    findProblem: () =>
      unclassedRow &&
      `Say what “${unclassedRow.text}” is first. It is under Taken off your pay.`,
    createAction: ({paidDate}) =>
      applyStatementMatch({
        period,
        deposit: {
          id: createId(),
          date: paidDate,
          amountCents: review.depositCents,
        },
        ...toMatchRecords({...review, payStatementId: period.id, paidDate}),
      }),
    // Closes this screen and the import screen under it.
    onSaved: () => navigation.pop(2),
  });
  useDiscardGuard(review.hasChoices && !form.isDone);

  return (
    <ListScreen
      header={
        <ScreenHeader
          title="Review statement"
          subtitle={formatStatementDates(period)}
        />
      }
      sections={listReviewSections(review)}
      renderRow={(item, {Row}) => <Row item={item} review={review} />}
      footer={
        <FormFooter
          form={form}
          submitLabel={isRecorded ? 'Replace statement' : 'Save statement'}
        />
      }>
      <ResultBanners review={review} />
      <ColumnChoices
        tableColumns={table.columns}
        columns={review.columns}
        onChange={review.setColumns}
      />
      <Card>
        <AmountLine
          label="Deposit, by these rows"
          cents={review.depositCents}
        />
        <DateTimeField
          control={form.control}
          name="paidDate"
          label="Paid on"
          mode="date"
        />
        {isRecorded && (
          <Hint>
            Saving replaces the deposit, deductions, retainage and marked jobs
            that this statement has now.
          </Hint>
        )}
      </Card>
    </ListScreen>
  );
};

export default StatementReviewScreen;
