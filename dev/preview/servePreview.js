const http = require('node:http');
const serveHandler = require('serve-handler');

const { PREVIEW_DIRECTORY } = require('./previewSettings');

const HOST = '127.0.0.1';
const ANY_FREE_PORT = 0;

const directory = process.argv[2] ?? PREVIEW_DIRECTORY;
// Without an ETag the browser caches a file by its age, so an older build would start faster.
const server = http.createServer((request, response) =>
  serveHandler(request, response, { public: directory, etag: true }),
);

server.listen(ANY_FREE_PORT, HOST, () => {
  console.log(`Serving the preview at http://${HOST}:${server.address().port}`);
});
