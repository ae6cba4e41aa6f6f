/** '2026-10-23' → '2026/10/23'. */
export function formatSlashDate(date) {
  return date.replaceAll('-', '/');
}

/** Replaces each run of line breaks with a space, for an importer that reads a file line by line. */
export function removeLineBreaks(text) {
  return text.replace(/[\r\n]+/g, ' ');
}
