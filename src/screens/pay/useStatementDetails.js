import {useState} from 'react';
import {useSelector} from 'react-redux';
import {createPayStatement, toPeriod} from '~domain/payStatement';
import {useToday} from '~hooks/useClock';
import {
  selectStatement,
  selectStatementDetails,
} from '~redux/selectors/paySelectors';

/**
 * Returns the details of statement `period.id`, or of an empty one if none is
 * stored.
 */
const useStatementDetails = period => {
  const today = useToday();
  const storedStatement = useSelector(state =>
    selectStatement(state, period.id),
  );
  const [emptyStatement] = useState(() =>
    createPayStatement(toPeriod(storedStatement ?? period)),
  );
  const statement = storedStatement ?? emptyStatement;
  const details = useSelector(state =>
    selectStatementDetails(state, today, statement),
  );
  return {
    ...details,
    period: toPeriod(statement),
    isRecorded: storedStatement !== undefined,
  };
};

export default useStatementDetails;
