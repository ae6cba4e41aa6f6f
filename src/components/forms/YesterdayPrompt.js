import { useState } from 'react';

import { getLocalDate, offsetPeriod } from '../../domain/dates';
import { NIGHT_END_HOUR } from '../../domain/times';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import InlineAction from '../common/InlineAction';
import Notice from '../common/Notice';
import { useFormField } from './useFormField';

/** Until NIGHT_END_HOUR, offers to move a new record from the new date to the shift that just ended. */
export default function YesterdayPrompt() {
  const { clock } = useServices();
  const { blockTouches } = useOverlays();
  const [openedAt] = useState(() => clock.getNow());
  const { value: date, setValue: setDate } = useFormField('date');
  if (openedAt.getHours() >= NIGHT_END_HOUR || date !== getLocalDate(openedAt)) return null;

  function moveToYesterday() {
    blockTouches();
    setDate(offsetPeriod(date, -1));
  }

  return (
    <Notice icon="moon-outline" tone="info" message="Logging last night’s shift?">
      <InlineAction label="Yesterday" color="info" onPress={moveToYesterday} />
    </Notice>
  );
}
