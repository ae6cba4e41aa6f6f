import { useNavigation } from '@react-navigation/native';

import { mergePayTerms } from '../../domain/pay/payTerms';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { listAnswerChoices } from '../../presenters/paySettings/answerChoices';
import { listEditLines } from '../../presenters/paySettings/settings';
import EditList from './EditList';

/** Returns the draft's `onSave`, which first asks whether new terms apply to this month's records. */
export function usePaySettingsSave(workplaceId) {
  const navigation = useNavigation();
  const appData = useAppData();
  const { formatYen } = useYenFormatter();
  const { previewPaySettings, savePaySettings } = useActions();
  const { showDialog, showToast } = useOverlays();

  /** Resolves to 'no', 'yes', or false when the question is cancelled. */
  async function getAnswer(preview) {
    if (!preview) return 'no';
    const { previousTerms, change } = preview;
    const terms = mergePayTerms(appData, previousTerms, change);
    const lines = listEditLines(appData, { previousTerms, terms }, formatYen);
    // An edit without a line, such as the basis of no steps, changes no figure.
    if (lines.length === 0) return 'no';
    return showDialog({
      title: "Apply to this month's treatments?",
      content: <EditList lines={lines} />,
      choices: listAnswerChoices(preview, formatYen),
      confirmLabel: 'Save',
    });
  }

  return async function saveFields(fields) {
    const request = { workplaceId, fields: { ...fields, hasReviewedRates: true } };
    const preview = previewPaySettings(request);
    const answer = await getAnswer(preview);
    if (!answer) return false;

    savePaySettings({ ...request, today: preview?.today, shouldApplyToMonth: answer === 'yes' });
    showToast({ message: `${fields.name} saved`, canUndo: true });
    navigation.goBack();
    return true;
  };
}
