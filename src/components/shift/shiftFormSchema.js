import { z } from 'zod';

import { timeInput } from '../forms/inputSchemas';

export const shiftFormSchema = z
  .object({ startTime: timeInput, endTime: timeInput })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['timeRange'],
    message: 'The start and the end must be different times.',
  });
