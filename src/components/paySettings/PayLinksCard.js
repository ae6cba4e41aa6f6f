import { useNavigation } from '@react-navigation/native';

import { useAppData, useToday } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatRulesSummary } from '../../presenters/paySettings/payTabText';
import { formatLastChange } from '../../presenters/paySettings/rateHistory';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import { useDraftWorkplace, useExampleContext } from './usePayDraft';

/** A component of its own, since it renders on every edit of the draft. */
function SalonRulesRow({ onPress }) {
  const caption = formatRulesSummary(useExampleContext());
  return (
    <ListRow icon="options-outline" title="More salon rules" caption={caption} onPress={onPress} />
  );
}

export default function PayLinksCard() {
  const navigation = useNavigation();
  const appData = useAppData();
  const workplace = useDraftWorkplace();
  const today = useToday(workplace);
  const { formatYen } = useYenFormatter();
  return (
    <ListCard>
      <SalonRulesRow onPress={() => navigation.navigate('SalonRules')} />
      <ListRow
        icon="time-outline"
        title="Rate history"
        caption={formatLastChange(appData, { workplaceId: workplace.id, today }, formatYen)}
        onPress={() => navigation.navigate('RateHistory')}
      />
    </ListCard>
  );
}
