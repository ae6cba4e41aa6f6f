import { z } from 'zod';

/** The fields of RecurrenceFields, for the schema of the enclosing form. */
export const RECURRENCE_INPUTS = { isRecurring: z.boolean(), shouldUpdateRecurrence: z.boolean() };

/** `recurrence` is undefined for a record that does not repeat. */
export function toRecurrenceValues(recurrence) {
  return { isRecurring: Boolean(recurrence), shouldUpdateRecurrence: false };
}
