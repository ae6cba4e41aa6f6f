import { renderDay } from './flows';

/** Opens today at a workplace that pays daily. By default it has one ¥5,000 treatment, paid in cash. */
export function openDailyPaidDay({ workplace, receivedYen, ...description } = {}) {
  return renderDay({
    workplace: { payCycle: 'daily', ...workplace },
    treatments: [{}],
    payouts: receivedYen === undefined ? [] : [{ period: '2026-10-23', receivedYen }],
    ...description,
  });
}
