import { useState } from 'react';
import { z } from 'zod';

import LedgerCard from '../../components/common/LedgerCard';
import Section from '../../components/common/Section';
import { positiveYenInput } from '../../components/forms/inputSchemas';
import TextField from '../../components/forms/TextField';
import FormScreen from '../../components/layout/FormScreen';
import { getGoalYen } from '../../domain/edits/goals';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useScreenForm } from '../../hooks/useScreenForm';
import { listRecentMonthLines } from '../../presenters/calendar/goal';
import { formatMonthWithYear } from '../../utils/formatDate';
import { toInputText } from '../../utils/formatText';

const goalFormSchema = z.object({ takeHomeYen: positiveYenInput });

/** Takes `{ startMonth }`, the first month that a change applies to. */
export default function GoalFormScreen({ navigation, route }) {
  const { startMonth } = route.params;
  const appData = useAppData();
  const { saveGoal } = useActions();
  const { showToast } = useOverlays();
  const [storedGoalYen] = useState(() => getGoalYen(appData, startMonth));
  const recentMonthLines = listRecentMonthLines(appData, startMonth);

  const screenForm = useScreenForm({
    getSchema: () => goalFormSchema,
    getDefaultValues: () => ({ takeHomeYen: toInputText(storedGoalYen) }),
    onSave({ takeHomeYen }) {
      saveGoal({ startMonth, takeHomeYen });
      showToast({ message: 'Goal saved' });
      navigation.goBack();
    },
  });

  function removeGoal() {
    saveGoal({ startMonth, takeHomeYen: null });
    showToast({ message: 'Goal removed', canUndo: true });
    screenForm.exitForm();
  }

  return (
    <FormScreen
      screenForm={screenForm}
      title="Monthly goal"
      subtitle={`From ${formatMonthWithYear(startMonth)}`}
      deleteAction={storedGoalYen !== null && { label: 'Remove goal', onPress: removeGoal }}
    >
      <TextField
        name="takeHomeYen"
        unit="yen"
        label="Take-home a month"
        hint="It counts all your work, and carries on each month. Earlier months stay as they are."
        autoFocus={storedGoalYen === null}
      />
      {recentMonthLines.length > 0 && (
        <Section title="What you took home">
          <LedgerCard lines={recentMonthLines} />
        </Section>
      )}
    </FormScreen>
  );
}
