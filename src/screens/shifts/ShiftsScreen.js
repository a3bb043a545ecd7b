import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import {useSelector} from 'react-redux';
import Text from '~components/base/Text';
import Button from '~components/controls/Button';
import Badge from '~components/feedback/Badge';
import EmptyView from '~components/feedback/EmptyView';
import ListRow from '~components/layout/ListRow';
import ListScreen from '~components/layout/ListScreen';
import ScreenHeader from '~components/layout/ScreenHeader';
import {useDialog} from '~context/DialogContext';
import {
  formatDateTime,
  formatDay,
  formatDuration,
  formatRange,
  formatTime,
} from '~domain/dateFormat';
import {groupByKey} from '~domain/grouping';
import {formatMiles} from '~domain/miles';
import {getPeriodRange, toDate} from '~domain/period';
import {isOpenShift} from '~domain/shift';
import {joinDetails} from '~domain/text';
import useRowCount from '~hooks/useRowCount';
import {selectWeekStart} from '~redux/selectors/settingsSelectors';
import {selectShifts} from '~redux/selectors/shiftSelectors';
import ShiftSheet from './components/ShiftSheet';

const describeTimes = ({startedAt, endedAt}) => {
  if (endedAt === null) {
    return `Since ${formatTime(startedAt)}`;
  }
  const formatEnd =
    toDate(endedAt) === toDate(startedAt) ? formatTime : formatDateTime;
  return `${formatTime(startedAt)} – ${formatEnd(endedAt)}`;
};

const ShiftsScreen = () => {
  const shifts = useSelector(selectShifts);
  const weekStart = useSelector(selectWeekStart);
  const {rowCount, showMoreRows} = useRowCount();
  const {openSheet} = useDialog();

  const getWeekTitle = shift =>
    formatRange(getPeriodRange('week', shift.startedAt, weekStart));
  const sections = groupByKey(shifts.slice(0, rowCount), getWeekTitle).map(
    ([title, data]) => ({key: title, title, data}),
  );

  const renderShift = shift => (
    <ListRow
      title={formatDay(shift.startedAt)}
      subtitle={joinDetails(
        describeTimes(shift),
        shift.miles !== null && formatMiles(shift.miles),
      )}
      value={
        isOpenShift(shift) ? (
          <Badge label="Active" tone="success" hasDot />
        ) : (
          <Text variant="bodyStrong">
            {formatDuration(shift.endedAt - shift.startedAt)}
          </Text>
        )
      }
      onPress={() => openSheet(ShiftSheet, {shift})}
    />
  );

  return (
    <ListScreen
      header={
        <ScreenHeader title="Shifts" subtitle="Your hours and business miles" />
      }
      sections={sections}
      renderRow={renderShift}
      onEndReached={shifts.length > rowCount ? showMoreRows : undefined}
      footer={
        <Button
          label="Add a past shift"
          icon={Plus}
          onPress={() => openSheet(ShiftSheet)}
        />
      }>
      {shifts.length === 0 && (
        <EmptyView
          icon={Clock}
          title="No shifts yet"
          message="Start one on Home to see your profit per hour."
        />
      )}
    </ListScreen>
  );
};

export default ShiftsScreen;
