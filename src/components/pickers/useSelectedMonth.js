import { useState } from 'react';

import { getMonth } from '../../domain/dates';

/** Returns `[month, selectMonth]`. While the current month is selected, it follows `today`. */
export function useSelectedMonth(today) {
  const currentMonth = getMonth(today);
  const [otherMonth, setOtherMonth] = useState(null);
  return [
    otherMonth ?? currentMonth,
    (month) => setOtherMonth(month === currentMonth ? null : month),
  ];
}
