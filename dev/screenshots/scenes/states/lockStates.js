import {
  getControl,
  openTab,
  pressButtons,
  toggleSwitch,
} from '../../../../test/e2e/support/actions';
import { createTemplateScene } from '../sceneData';

const LOCKED_OPTIONS = { preferences: { isAppLockEnabled: true } };

function waitForLockScreen(page) {
  return getControl(page, 'button', 'Unlock').waitFor();
}

export const LOCK_STATE_SCENES = {
  lock: createTemplateScene({}, waitForLockScreen, LOCKED_OPTIONS),
  'lock-error': createTemplateScene(
    {},
    async (page) => {
      await waitForLockScreen(page);
      await page.evaluate(() => {
        globalThis.devServices.authentication.authenticate = () =>
          Promise.reject(new Error('No activity'));
      });
      await pressButtons(page, 'Unlock');
    },
    LOCKED_OPTIONS,
  ),
  'lock-enabled': createTemplateScene({}, async (page) => {
    await openTab(page, 'Settings');
    page.once('dialog', (dialog) => dialog.accept());
    await toggleSwitch(page, /^App lock/);
  }),
};
