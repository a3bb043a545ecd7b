import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Receipt from 'lucide-react-native/icons/receipt';
import TabBar from '~components/layout/TabBar';
import {ROUTES} from '~constants/routes';
import ExpensesScreen from '~screens/expenses/ExpensesScreen';
import HistoryScreen from '~screens/history/HistoryScreen';
import HomeScreen from '~screens/home/HomeScreen';
import MoreScreen from '~screens/more/MoreScreen';
import SummariesScreen from '~screens/summaries/SummariesScreen';
import HiddenTabPause from './HiddenTabPause';

const Tabs = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const renderTab = ({children}) => <HiddenTabPause>{children}</HiddenTabPause>;

const MainTabs = () => (
  <Tabs.Navigator
    screenOptions={{headerShown: false}}
    screenLayout={renderTab}
    tabBar={renderTabBar}>
    <Tabs.Screen
      name={ROUTES.home}
      component={HomeScreen}
      options={{title: 'Home', icon: House}}
    />
    <Tabs.Screen
      name={ROUTES.history}
      component={HistoryScreen}
      options={{title: 'History', icon: ClipboardList}}
    />
    <Tabs.Screen
      name={ROUTES.summaries}
      component={SummariesScreen}
      initialParams={{unit: 'week', timestamp: null}}
      options={{title: 'Summaries', icon: ChartColumn}}
    />
    <Tabs.Screen
      name={ROUTES.expenses}
      component={ExpensesScreen}
      options={{title: 'Expenses', icon: Receipt}}
    />
    <Tabs.Screen
      name={ROUTES.more}
      component={MoreScreen}
      options={{title: 'More', icon: Menu}}
    />
  </Tabs.Navigator>
);

export default MainTabs;
