export function createFakePdf() {
  const sharedPdfs = [];
  return {
    sharedPdfs,
    async sharePdf(pdf) {
      sharedPdfs.push(pdf);
    },
  };
}
