import { browserFiles } from './browserFiles';
import { browserPdf } from './browserPdf';
import { browserStorage } from './browserStorage';
import { createDailyCopyStandIn } from './createDailyCopyStandIn';
import { pickTimeInBrowser } from './pickTimeInBrowser';

/** Returns replacements for the device services that a browser lacks. */
export function createBrowserStandIns(clock) {
  return {
    storage: browserStorage,
    files: browserFiles,
    pdf: browserPdf,
    dailyCopy: createDailyCopyStandIn({ storage: browserStorage, clock }),
    authentication: {
      authenticate: async (promptMessage) => (window.confirm(promptMessage) ? 'success' : 'failed'),
    },
    screenCapture: { setProtection: async () => {} },
    haptics: { playSaveFeedback: async () => {} },
    appearance: { setTheme: () => {} },
    pickTime: pickTimeInBrowser,
  };
}
