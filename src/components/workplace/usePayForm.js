import { useNavigation } from '@react-navigation/native';

import { getCurrentPayTerms } from '../../domain/pay/payTerms';
import { useAppData } from '../../hooks/useAppStore';
import { useScreenForm } from '../../hooks/useScreenForm';
import { usePaySettingsSave } from './usePaySettingsSave';
import { createPayFormSchema } from './workplaceFormSchemas';

function convertNumbersToText(record) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [
      name,
      typeof value === 'number' ? String(value) : value,
    ]),
  );
}

/** The form of a workplace's name, pay fields and tiers. */
export function usePayForm(workplace) {
  const navigation = useNavigation();
  const appData = useAppData();
  const saveFields = usePaySettingsSave(workplace.id);
  return useScreenForm({
    getSchema: createPayFormSchema,
    getDefaultValues() {
      const terms = getCurrentPayTerms(appData, workplace.id);
      return {
        ...convertNumbersToText(terms),
        tiers: terms.tiers.map(convertNumbersToText),
        name: workplace.name,
      };
    },
    async onSave(fields) {
      await saveFields(fields);
      navigation.goBack();
    },
  });
}
