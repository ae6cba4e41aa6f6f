import { useWatch } from 'react-hook-form';

import { previewTreatment } from '../../domain/reports/treatmentPreview';
import { useAppData } from '../../hooks/useAppStore';
import { treatmentPreviewSchema } from './treatmentFormSchema';

function parsePreviewDraft(values) {
  return treatmentPreviewSchema.safeParse(values).data ?? null;
}

/** Returns previewTreatment of the enclosing form's values, or null while it has no course. */
export function useTreatmentPreview() {
  const appData = useAppData();
  const draft = useWatch({ compute: parsePreviewDraft });
  return draft && previewTreatment(appData, draft);
}
