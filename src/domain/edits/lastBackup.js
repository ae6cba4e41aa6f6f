export function markBackedUp(appData, now) {
  return { ...appData, meta: { ...appData.meta, lastBackupAt: now.toISOString() } };
}
