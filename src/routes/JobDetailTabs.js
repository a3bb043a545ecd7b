import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Router from 'lucide-react-native/icons/router';
import Wifi from 'lucide-react-native/icons/wifi';
import ScreenFrame from '~components/layout/ScreenFrame';
import {ROUTES} from '~constants/routes';
import {isActiveStatus} from '~domain/jobStatus';
import useJob from '~hooks/useJob';
import JobActionBar from '~screens/jobs/detail/components/JobActionBar';
import JobHeader from '~screens/jobs/detail/components/JobHeader';
import EquipmentTab from '~screens/jobs/detail/EquipmentTab';
import NotesTab from '~screens/jobs/detail/NotesTab';
import PayTab from '~screens/jobs/detail/PayTab';
import WifiTab from '~screens/jobs/detail/WifiTab';

const Tabs = createBottomTabNavigator();

const TABS = [
  {
    name: ROUTES.jobEquipment,
    title: 'Equipment',
    icon: Router,
    Content: EquipmentTab,
  },
  {name: ROUTES.jobWifi, title: 'Wi-Fi', icon: Wifi, Content: WifiTab},
  {name: ROUTES.jobNotes, title: 'Notes', icon: NotebookPen, Content: NotesTab},
  {name: ROUTES.jobPay, title: 'Pay', icon: CircleDollarSign, Content: PayTab},
];

const JobDetailTabs = ({route}) => {
  const job = useJob(route.params.jobId);
  const renderTabBar = tabBarProps => (
    <JobActionBar job={job} tabBarProps={tabBarProps} />
  );
  return (
    <ScreenFrame header={<JobHeader job={job} />} hasTabs>
      <Tabs.Navigator
        initialRouteName={
          isActiveStatus(job.status) ? ROUTES.jobEquipment : ROUTES.jobPay
        }
        backBehavior="none"
        screenOptions={{headerShown: false}}
        tabBar={renderTabBar}>
        {TABS.map(({name, title, icon, Content}) => (
          <Tabs.Screen key={name} name={name} options={{title, icon}}>
            {() => <Content job={job} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </ScreenFrame>
  );
};

export default JobDetailTabs;
