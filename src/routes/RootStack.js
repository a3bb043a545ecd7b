import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {ROUTES} from '~constants/routes';
import {useTheme} from '~context/ThemeContext';
import EquipmentCatalogScreen from '~screens/equipment/EquipmentCatalogScreen';
import ExpenseFormScreen from '~screens/expenses/ExpenseFormScreen';
import CalculatorScreen from '~screens/jobs/calculator/CalculatorScreen';
import WifiCodeScreen from '~screens/jobs/detail/WifiCodeScreen';
import JobFormScreen from '~screens/jobs/form/JobFormScreen';
import StatementImportScreen from '~screens/pay/match/StatementImportScreen';
import StatementReviewScreen from '~screens/pay/match/StatementReviewScreen';
import PayPeriodsScreen from '~screens/pay/PayPeriodsScreen';
import PayStatementScreen from '~screens/pay/PayStatementScreen';
import PricingScreen from '~screens/pricing/PricingScreen';
import RateCardImportScreen from '~screens/pricing/RateCardImportScreen';
import RateCardReviewScreen from '~screens/pricing/RateCardReviewScreen';
import SettingsScreen from '~screens/settings/SettingsScreen';
import TemplateFormScreen from '~screens/settings/TemplateFormScreen';
import ShiftsScreen from '~screens/shifts/ShiftsScreen';
import TaxesScreen from '~screens/taxes/TaxesScreen';
import createNavigationTheme from '~theme/createNavigationTheme';
import JobDetailTabs from './JobDetailTabs';
import MainTabs from './MainTabs';

const Stack = createNativeStackNavigator();

const RootStack = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name={ROUTES.mainTabs} component={MainTabs} />
        <Stack.Screen
          name={ROUTES.jobDetail}
          component={JobDetailTabs}
          // From iOS 26 the back swipe covers the screen and competes with
          // swipe rows.
          options={{fullScreenGestureEnabled: false}}
        />
        <Stack.Screen name={ROUTES.jobForm} component={JobFormScreen} />
        <Stack.Screen name={ROUTES.calculator} component={CalculatorScreen} />
        <Stack.Screen name={ROUTES.wifiCode} component={WifiCodeScreen} />
        <Stack.Screen name={ROUTES.expenseForm} component={ExpenseFormScreen} />
        <Stack.Screen name={ROUTES.pricing} component={PricingScreen} />
        <Stack.Screen
          name={ROUTES.equipmentCatalog}
          component={EquipmentCatalogScreen}
        />
        <Stack.Screen name={ROUTES.shifts} component={ShiftsScreen} />
        <Stack.Screen
          name={ROUTES.rateCardImport}
          component={RateCardImportScreen}
        />
        <Stack.Screen
          name={ROUTES.rateCardReview}
          component={RateCardReviewScreen}
        />
        <Stack.Screen name={ROUTES.payPeriods} component={PayPeriodsScreen} />
        <Stack.Screen
          name={ROUTES.payStatement}
          component={PayStatementScreen}
        />
        <Stack.Screen
          name={ROUTES.statementImport}
          component={StatementImportScreen}
        />
        <Stack.Screen
          name={ROUTES.statementReview}
          component={StatementReviewScreen}
        />
        <Stack.Screen name={ROUTES.taxes} component={TaxesScreen} />
        <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
        <Stack.Screen
          name={ROUTES.templateForm}
          component={TemplateFormScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootStack;
