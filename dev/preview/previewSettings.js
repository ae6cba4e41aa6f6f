const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');

module.exports = { ROOT_DIRECTORY, PREVIEW_DIRECTORY };
