import {useStore} from 'react-redux';
import {ROUTES} from '~constants/routes';
import {readStatementTable} from '~domain/statementTable';
import {selectJobsByWorkOrder} from '~redux/selectors/jobSelectors';
import TableImportScreen from '~screens/import/TableImportScreen';
import {formatStatementDates} from '../payLabels';

const StatementImportScreen = ({navigation, route}) => {
  const {period} = route.params;
  const store = useStore();

  const openReview = text => {
    const table = readStatementTable(
      text,
      selectJobsByWorkOrder(store.getState()),
    );
    navigation.navigate(ROUTES.statementReview, {period, table});
  };

  return (
    <TableImportScreen
      title="Match a statement"
      subtitle={formatStatementDates(period)}
      placeholder={'Work order, Amount\n884213, 65.00\n884220, 28.00'}
      hint="Copy the rows from the company's statement, or choose its CSV or TSV file. Each row needs a work order and an amount."
      onRead={openReview}
    />
  );
};

export default StatementImportScreen;
