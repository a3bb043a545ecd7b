import {useNavigation} from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash-2';
import IconButton from '~components/controls/IconButton';
import ScreenHeader from '~components/layout/ScreenHeader';
import {useDialog} from '~context/DialogContext';
import {formatDate} from '~domain/dateFormat';
import {getPaidDate} from '~domain/payStatement';
import {toTimestamp} from '~domain/period';
import useRemoval from '~hooks/useRemoval';
import {removeStatement} from '~redux/slices/payStatementsSlice';
import {formatStatementDates} from '../payLabels';
import StatementDatesSheet from './StatementDatesSheet';

const StatementHeader = ({
  details: {period, statement, isRecorded},
  onMatch,
}) => {
  const navigation = useNavigation();
  const {openActionMenu, openSheet} = useDialog();
  const {removeAfterConfirming} = useRemoval();
  const title = formatStatementDates(statement);
  const paidDate = getPaidDate(statement);

  const deleteStatement = () =>
    removeAfterConfirming({
      name: `the statement for ${title}`,
      message: 'Its payments and deductions go with it. Your jobs stay.',
      action: removeStatement({period}),
      onRemoved: navigation.goBack,
    });

  const openStatementMenu = () =>
    openActionMenu(title, [
      {label: 'Match a statement', icon: ListChecks, onPress: onMatch},
      {
        label: 'Change the dates',
        icon: Calendar,
        onPress: () => openSheet(StatementDatesSheet, {period}),
      },
      isRecorded && {
        label: 'Delete statement',
        icon: Trash,
        isDestructive: true,
        onPress: deleteStatement,
      },
    ]);

  return (
    <ScreenHeader
      title={title}
      subtitle={
        paidDate
          ? `Paid ${formatDate(toTimestamp(paidDate))}`
          : 'No payment recorded yet'
      }
      trailing={
        <IconButton
          label="Statement menu"
          icon={Ellipsis}
          onPress={openStatementMenu}
        />
      }
    />
  );
};

export default StatementHeader;
