import { listWorkplaces } from '../domain/edits/workplaces';

// Only letters and digits are kept. A file system, a file URI or the receiving app can reject any
// other character.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** A name with no letter or digit is replaced by the workplace's position in the list. */
function createWorkplaceSlug(appData, workplaceId) {
  if (workplaceId === null) return 'all-workplaces';
  const workplaces = listWorkplaces(appData);
  const index = workplaces.findIndex(({ id }) => id === workplaceId);
  return workplaces[index].name.match(WORD_PATTERN)?.join('-') ?? `workplace-${index + 1}`;
}

/** Returns a name such as 'tedori-statement-2026-10-Salon-Hinoki.pdf' for a file about one scope. */
export function buildFileName(appData, { period, workplaceId }, { subject, extension }) {
  return `tedori-${subject}-${period}-${createWorkplaceSlug(appData, workplaceId)}.${extension}`;
}
