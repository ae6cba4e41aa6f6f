import { useNavigation } from '@react-navigation/native';

import { findYearToFile } from '../../domain/reports/tax/taxYears';
import { useActions, useAppData, useAppStore, useToday } from '../../hooks/useAppStore';
import DismissibleCard from '../common/DismissibleCard';

/** Opens last year's tax summary while its return is due. Once dismissed, it returns next year. */
export default function FilingSeasonCard() {
  const navigation = useNavigation();
  const year = findYearToFile(useAppData(), useToday());
  const dismissedYear = useAppStore((state) => state.preferences.filingCardDismissedYear);
  const { updatePreferences } = useActions();
  if (year === null || year === dismissedYear) return null;

  return (
    <DismissibleCard
      icon="document-text-outline"
      title={`Your ${year} tax summary`}
      caption="確定申告: the figures for your return"
      onPress={() => navigation.navigate('TaxSummary', { period: year })}
      dismissLabel="Dismiss tax summary reminder"
      onDismiss={() => updatePreferences({ filingCardDismissedYear: year })}
    />
  );
}
