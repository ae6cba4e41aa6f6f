import { createNativeStackNavigator } from '@react-navigation/native-stack';

import PayDraftProvider from '../components/paySettings/PayDraftProvider';
import { useWorkplace } from '../hooks/useAppStore';
import { useOverlays } from '../hooks/useOverlays';
import RateHistoryScreen from '../screens/settings/RateHistoryScreen';
import SalonRuleEditorScreen from '../screens/settings/SalonRuleEditorScreen';
import SalonRulesScreen from '../screens/settings/SalonRulesScreen';
import WorkplaceEditorScreen from '../screens/settings/WorkplaceEditorScreen';

const Stack = createNativeStackNavigator();

/** The screens that share one workplace's pay draft. Takes `{ workplaceId }`. */
export default function WorkplaceStackNavigator({ route }) {
  const { blockTouches } = useOverlays();
  const workplace = useWorkplace(route.params.workplaceId);
  // The workplace is gone for one render between its deletion and this route's removal.
  if (!workplace) return null;

  return (
    <PayDraftProvider workplace={workplace}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ focus: blockTouches }}
      >
        <Stack.Screen name="WorkplaceSections" component={WorkplaceEditorScreen} />
        <Stack.Screen name="SalonRules" component={SalonRulesScreen} />
        <Stack.Screen name="SalonRuleEditor" component={SalonRuleEditorScreen} />
        <Stack.Screen name="RateHistory" component={RateHistoryScreen} />
      </Stack.Navigator>
    </PayDraftProvider>
  );
}
