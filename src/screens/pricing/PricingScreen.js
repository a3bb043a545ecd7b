import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Tags from 'lucide-react-native/icons/tags';
import Wrench from 'lucide-react-native/icons/wrench';
import {useSelector} from 'react-redux';
import Amount from '~components/base/Amount';
import Text from '~components/base/Text';
import Button from '~components/controls/Button';
import EmptyView from '~components/feedback/EmptyView';
import ListRow from '~components/layout/ListRow';
import ListScreen from '~components/layout/ListScreen';
import ScreenHeader from '~components/layout/ScreenHeader';
import {ROUTES} from '~constants/routes';
import {useDialog} from '~context/DialogContext';
import {selectJobTypes, selectTasks} from '~redux/selectors/catalogSelectors';
import PriceItemSheet from './components/PriceItemSheet';

const PricingScreen = ({navigation}) => {
  const jobTypes = useSelector(selectJobTypes);
  const tasks = useSelector(selectTasks);
  const {openSheet} = useDialog();

  const sections = [
    {
      key: 'jobTypes',
      title: 'Job types',
      action: {
        label: 'Add job type',
        onPress: () => openSheet(PriceItemSheet, {kind: 'jobType'}),
      },
      data: jobTypes,
      footer: jobTypes.length === 0 && (
        <EmptyView
          icon={Tags}
          title="No job types"
          message="A job type sets the base pay, such as an installation."
        />
      ),
    },
    {
      key: 'tasks',
      title: 'Tasks',
      action: {
        label: 'Add task',
        onPress: () => openSheet(PriceItemSheet, {kind: 'task'}),
      },
      data: tasks,
      footer: tasks.length === 0 && (
        <EmptyView
          icon={Wrench}
          title="No tasks yet"
          message="A task pays on top of the base, such as an extra outlet or a wall fish."
        />
      ),
    },
  ];

  const renderRow = item => (
    <ListRow
      title={item.name}
      value={
        item.isPayUnset ? (
          <Text variant="bodyStrong" color="link">
            Set pay
          </Text>
        ) : (
          <Amount cents={item.payCents} />
        )
      }
      hasChevron
      onPress={() => openSheet(PriceItemSheet, {item})}
    />
  );

  return (
    <ListScreen
      header={
        <ScreenHeader
          title="Pricing"
          subtitle="Past jobs keep the prices they had"
        />
      }
      sections={sections}
      renderRow={renderRow}
      footer={
        <Button
          label="Paste or import a rate card"
          icon={ClipboardPaste}
          variant="secondary"
          onPress={() => navigation.navigate(ROUTES.rateCardImport)}
        />
      }
    />
  );
};

export default PricingScreen;
