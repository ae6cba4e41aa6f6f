/** Friday 23 October 2026, 21:40 in the local time zone. */
export const DEFAULT_NOW = new Date(2026, 9, 23, 21, 40);

export function createFakeClock(initialNow) {
  let now = initialNow;
  return {
    getNow: () => new Date(now),
    setNow(date) {
      now = date;
    },
  };
}
