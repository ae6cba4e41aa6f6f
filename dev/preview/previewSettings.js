const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

// The environment variables let several previews be built and served from one work tree.
const PREVIEW_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.PREVIEW_DIRECTORY ?? 'build/preview',
);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const PREVIEW_HOST = '127.0.0.1';
const PREVIEW_URL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;

module.exports = { ROOT_DIRECTORY, PREVIEW_DIRECTORY, PREVIEW_HOST, PREVIEW_PORT, PREVIEW_URL };
