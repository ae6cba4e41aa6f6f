const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');
const PREVIEW_PORT = 4173;
const PREVIEW_HOST = '127.0.0.1';
const PREVIEW_URL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;

module.exports = { ROOT_DIRECTORY, PREVIEW_DIRECTORY, PREVIEW_HOST, PREVIEW_PORT, PREVIEW_URL };
