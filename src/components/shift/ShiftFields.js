import { useWatch } from 'react-hook-form';

import { previewShift } from '../../domain/reports/suggestions/shifts';
import { useAppData } from '../../hooks/useAppStore';
import { describeShiftLength, listShiftLines } from '../../presenters/day/shift';
import Card from '../common/Card';
import Grid from '../common/Grid';
import LedgerCard from '../common/LedgerCard';
import Notice from '../common/Notice';
import FieldError from '../forms/FieldError';
import TimeField from '../forms/TimeField';
import { shiftFormSchema } from './shiftFormSchema';

/** The start and end of a shift on `day`, with what they come to. Their one error concerns both. */
export default function ShiftFields({ day }) {
  const appData = useAppData();
  const { data: shift, error } = shiftFormSchema.safeParse(useWatch());
  const shiftDay = shift && previewShift(appData, day, shift);
  return (
    <>
      <Card title="Time at the salon" caption="Include the time that you waited for customers.">
        <Grid>
          <TimeField name="startTime" label="Start" />
          <TimeField name="endTime" label="End" />
        </Grid>
        {error ? (
          <FieldError message={error.issues[0].message} />
        ) : (
          <Notice icon="hourglass-outline" tone="accent" message={describeShiftLength(shiftDay)} />
        )}
      </Card>
      {shiftDay && <LedgerCard lines={listShiftLines(appData, shiftDay)} />}
    </>
  );
}
