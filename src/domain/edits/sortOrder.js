/** Returns the sortOrder that puts a new record after all of `records`. */
export function getNextSortOrder(records) {
  return Math.max(-1, ...records.map((record) => record.sortOrder)) + 1;
}
