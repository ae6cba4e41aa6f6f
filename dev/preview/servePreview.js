const http = require('node:http');
const serveHandler = require('serve-handler');

const { PREVIEW_DIRECTORY, PREVIEW_HOST, PREVIEW_PORT, PREVIEW_URL } = require('./previewSettings');

http
  .createServer((request, response) =>
    serveHandler(request, response, { public: PREVIEW_DIRECTORY }),
  )
  .listen(PREVIEW_PORT, PREVIEW_HOST, () => console.log(`Serving the preview at ${PREVIEW_URL}`));
