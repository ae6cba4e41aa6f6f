import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ScreenDataProvider } from '../context/ScreenDataContext';
import { useAppStore } from '../hooks/useAppStore';
import { useOverlays } from '../hooks/useOverlays';
import DayDetailScreen from '../screens/calendar/DayDetailScreen';
import ExpenseFormScreen from '../screens/calendar/ExpenseFormScreen';
import GoalFormScreen from '../screens/calendar/GoalFormScreen';
import OccurrenceFormScreen from '../screens/calendar/OccurrenceFormScreen';
import PayItemFormScreen from '../screens/calendar/PayItemFormScreen';
import PayoutFormScreen from '../screens/calendar/PayoutFormScreen';
import RecordsScreen from '../screens/calendar/RecordsScreen';
import ShiftFormScreen from '../screens/calendar/ShiftFormScreen';
import TreatmentFormScreen from '../screens/calendar/TreatmentFormScreen';
import MonthTotalsScreen from '../screens/reports/MonthTotalsScreen';
import RecalculateScreen from '../screens/reports/RecalculateScreen';
import StatementScreen from '../screens/reports/StatementScreen';
import TaxSummaryScreen from '../screens/reports/TaxSummaryScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import BackupScreen from '../screens/settings/BackupScreen';
import CourseEditorScreen from '../screens/settings/CourseEditorScreen';
import EarlierCopiesScreen from '../screens/settings/EarlierCopiesScreen';
import OptionEditorScreen from '../screens/settings/OptionEditorScreen';
import RecurrencesScreen from '../screens/settings/RecurrencesScreen';
import AddWorkplaceScreen from '../screens/setup/AddWorkplaceScreen';
import FirstRunScreen from '../screens/setup/FirstRunScreen';
import MigrationScreen from '../screens/setup/MigrationScreen';
import RecoveryScreen from '../screens/setup/RecoveryScreen';
import { selectNeedsRecovery } from '../store/restoreActions';
import MainTabNavigator from './MainTabNavigator';

const Stack = createNativeStackNavigator();

const MAIN_SCREENS = {
  Tabs: MainTabNavigator,
  DayDetail: DayDetailScreen,
  TreatmentForm: TreatmentFormScreen,
  ExpenseForm: ExpenseFormScreen,
  PayItemForm: PayItemFormScreen,
  OccurrenceForm: OccurrenceFormScreen,
  Recurrences: RecurrencesScreen,
  PayoutForm: PayoutFormScreen,
  ShiftForm: ShiftFormScreen,
  GoalForm: GoalFormScreen,
  Records: RecordsScreen,
  Recalculate: RecalculateScreen,
  Statement: StatementScreen,
  TaxSummary: TaxSummaryScreen,
  MonthTotals: MonthTotalsScreen,
  AddWorkplace: AddWorkplaceScreen,
  CourseEditor: CourseEditorScreen,
  OptionEditor: OptionEditorScreen,
  Backup: BackupScreen,
  EarlierCopies: EarlierCopiesScreen,
  About: AboutScreen,
};
// Required on first use, so that start-up does not evaluate their libraries.
const LAZY_MAIN_SCREENS = {
  BooksExport: () => require('../screens/reports/BooksExportScreen').default,
  CsvExport: () => require('../screens/settings/CsvExportScreen').default,
  WorkplaceEditor: () => require('./WorkplaceStackNavigator').default,
};
const FIRST_RUN_SCREENS = { FirstRun: FirstRunScreen };
const RECOVERY_SCREENS = { Recovery: RecoveryScreen };
const MIGRATION_SCREENS = { Migration: MigrationScreen };

function selectScreens(state) {
  if (state.status === 'migrating') return MIGRATION_SCREENS;
  if (selectNeedsRecovery(state)) return RECOVERY_SCREENS;
  return state.status === 'loaded' ? MAIN_SCREENS : FIRST_RUN_SCREENS;
}

/** Each tab has a provider of its own. */
function renderScreenLayout(props) {
  return props.route.name === 'Tabs' ? props.children : <ScreenDataProvider {...props} />;
}

/** No screen is a native modal, because on iOS one would cover the overlays and the lock screen. */
export default function AppStackNavigator() {
  const screens = useAppStore(selectScreens);
  const { blockTouches } = useOverlays();
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      screenListeners={{ focus: blockTouches }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
      {screens === MAIN_SCREENS &&
        Object.entries(LAZY_MAIN_SCREENS).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
    </Stack.Navigator>
  );
}
