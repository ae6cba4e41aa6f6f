import { useWatch } from 'react-hook-form';

import { suggestStartTime } from '../../domain/reports/suggestions/treatmentSuggestions';
import { useAppData, useWorkplace } from '../../hooks/useAppStore';
import TimeField from '../forms/TimeField';
import { useSuggestedValue } from '../forms/useSuggestedValue';

/** A new treatment's start time follows its date and workplace until the user picks one. */
export default function StartTimeField({ storedTreatment, openedAt }) {
  const appData = useAppData();
  const workplace = useWorkplace(useWatch({ name: 'workplaceId' }));
  const date = useWatch({ name: 'date' });
  useSuggestedValue(
    'startTime',
    storedTreatment?.startTime ?? suggestStartTime(appData, workplace, date, openedAt),
  );
  return <TimeField name="startTime" label="Start time" isLabelHidden />;
}
