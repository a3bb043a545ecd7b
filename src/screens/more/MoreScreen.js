import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Router from 'lucide-react-native/icons/router';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import {useSelector} from 'react-redux';
import ListCard from '~components/layout/ListCard';
import ListRow from '~components/layout/ListRow';
import Screen from '~components/layout/Screen';
import ScreenHeader from '~components/layout/ScreenHeader';
import SectionTitle from '~components/layout/SectionTitle';
import {ROUTES} from '~constants/routes';
import {formatDuration} from '~domain/dateFormat';
import {formatCount} from '~domain/text';
import usePeriodTotals from '~hooks/usePeriodTotals';
import useShiftTime from '~hooks/useShiftTime';
import {
  selectEquipmentKinds,
  selectJobTypes,
  selectTasks,
} from '~redux/selectors/catalogSelectors';
import BackupReminder from './components/BackupReminder';
import usePaySummary from './usePaySummary';

const MoreScreen = ({navigation}) => {
  const jobTypeCount = useSelector(selectJobTypes).length;
  const taskCount = useSelector(selectTasks).length;
  const kindCount = useSelector(selectEquipmentKinds).length;
  const weekShiftTimeMs = useShiftTime(usePeriodTotals('week').range);
  const paySummary = usePaySummary();

  const renderLink = (routeName, icon, title, subtitle) => (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      hasChevron
      onPress={() => navigation.navigate(routeName)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="More"
          subtitle="Everything stays on this phone"
          exitButton="none"
        />
      }>
      <BackupReminder />
      <SectionTitle title="Money" />
      <ListCard>
        {renderLink(ROUTES.payPeriods, BadgeCheck, 'Check my pay', paySummary)}
        {renderLink(
          ROUTES.taxes,
          Landmark,
          'Taxes',
          'Year totals and what to set aside',
        )}
      </ListCard>
      <SectionTitle title="Setup" />
      <ListCard>
        {renderLink(
          ROUTES.pricing,
          Tags,
          'Pricing',
          `${formatCount(jobTypeCount, 'job type')}, ${formatCount(taskCount, 'task')}`,
        )}
        {renderLink(
          ROUTES.equipmentCatalog,
          Router,
          'Equipment catalog',
          formatCount(kindCount, 'kind'),
        )}
        {renderLink(
          ROUTES.shifts,
          Clock,
          'Shifts',
          `${formatDuration(weekShiftTimeMs)} this week`,
        )}
        {renderLink(
          ROUTES.settings,
          Settings,
          'Settings',
          'Week start, currency, texts, backup',
        )}
      </ListCard>
    </Screen>
  );
};

export default MoreScreen;
