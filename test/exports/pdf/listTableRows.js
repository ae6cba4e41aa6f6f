function getText(html) {
  return html.replace(/<[^>]*>/g, '');
}

/** Returns the text of each cell, for each table row of generated `html`. */
export function listTableRows(html) {
  return [...html.matchAll(/<tr\b.*?<\/tr>/gs)].map(([rowHtml]) =>
    [...rowHtml.matchAll(/<t[hd]\b.*?<\/t[hd]>/gs)].map(([cellHtml]) => getText(cellHtml)),
  );
}
