import { test } from '@playwright/test';

import { openApp } from '../../test/e2e/support/openApp';
import { captureScreen } from './captureScreen';
import { createExtremeAppData, createTypicalAppData } from './scenes/sceneData';
import { SCREEN_SCENES } from './scenes/screenScenes';
import { STATE_SCENES } from './scenes/stateScenes';

const DATA_SETS = { typical: createTypicalAppData, extreme: createExtremeAppData };

function registerScene(name, { getAppOptions, runSteps }) {
  test(name, async ({ page }) => {
    await openApp(page, getAppOptions());
    await runSteps(page);
    await captureScreen(page, name);
  });
}

for (const [dataSetName, createAppData] of Object.entries(DATA_SETS)) {
  for (const [name, runSteps] of Object.entries(SCREEN_SCENES)) {
    registerScene(`${dataSetName}-${name}`, {
      getAppOptions: () => ({ appData: createAppData() }),
      runSteps,
    });
  }
}

for (const [name, scene] of Object.entries(STATE_SCENES)) {
  registerScene(`state-${name}`, scene);
}
