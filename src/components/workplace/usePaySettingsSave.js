import { useActions } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import TakeHomeComparison from '../common/TakeHomeComparison';

/** Returns `saveFields(fields)`, which first asks whether new terms apply to this month's records. */
export function usePaySettingsSave(workplaceId) {
  const { previewPaySettings, savePaySettings } = useActions();
  const { showDialog, showToast } = useOverlays();

  function askToApply(comparison) {
    return showDialog({
      icon: 'calculator-outline',
      title: "Apply to this month's treatments?",
      message:
        'Yes gives them all of your current rates. If not, records already logged keep their old rates and steps. Earlier months stay as they are.',
      content: <TakeHomeComparison comparison={comparison} afterLabel="With new rates" />,
      confirmLabel: 'Yes, apply',
      cancelLabel: 'No',
      isCancelDefault: true,
    });
  }

  return async function saveFields(fields) {
    const comparison = previewPaySettings({ workplaceId, fields });
    const shouldApplyToMonth = comparison !== null && (await askToApply(comparison));
    savePaySettings({ workplaceId, fields, shouldApplyToMonth });
    showToast({ message: 'Changes saved', canUndo: shouldApplyToMonth });
  };
}
