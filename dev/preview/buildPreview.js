const { spawnSync } = require('node:child_process');
const path = require('node:path');

const { PREVIEW_DIRECTORY, ROOT_DIRECTORY } = require('./previewSettings');

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '--platform',
    'web',
    '--output-dir',
    PREVIEW_DIRECTORY,
    ...process.argv.slice(2),
  ],
  { cwd: path.join(ROOT_DIRECTORY, 'dev'), stdio: 'inherit' },
);

process.exitCode = status ?? 1;
