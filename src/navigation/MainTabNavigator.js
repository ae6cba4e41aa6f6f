import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ScreenDataProvider } from '../context/ScreenDataContext';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

// Required on first use, so that start-up does not evaluate the chart library.
function getReportsScreen() {
  return require('../screens/reports/ReportsScreen').default;
}

export default function MainTabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={(props) => <ScreenDataProvider {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Reports" getComponent={getReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
