export const browserPdf = {
  /** Opens the HTML in a new tab, where the browser's Print command saves it as a PDF. */
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
  },
};
