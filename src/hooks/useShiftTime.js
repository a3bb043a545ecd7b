import {useSelector} from 'react-redux';
import {sumBy} from '~domain/money';
import {calculateShiftTimeInRange} from '~domain/shift';
import {selectShiftsInRange} from '~redux/selectors/shiftSelectors';
import {useCurrentMinute} from './useClock';

/** Returns the milliseconds of shift time inside `range`. */
const useShiftTime = range => {
  const shifts = useSelector(state => selectShiftsInRange(state, range));
  const now = useCurrentMinute();
  return sumBy(shifts, shift => calculateShiftTimeInRange(shift, range, now));
};

export default useShiftTime;
