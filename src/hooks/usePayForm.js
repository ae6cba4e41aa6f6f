import { useNavigation } from '@react-navigation/native';

import { getCurrentPayTerms } from '../domain/payTerms';
import { createPayFormSchema } from '../domain/schemas/settingsFormSchemas';
import { useAppData } from './useAppStore';
import { usePaySettingsSave } from './usePaySettingsSave';
import { useScreenForm } from './useScreenForm';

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
