import { openTab } from '../../../../test/e2e/support/actions';
import { openFromTab } from '../../../../test/e2e/support/routes';

export const SETTINGS_SCENES = {
  settings: (page) => openTab(page, 'Settings'),
  backup: (page) => openFromTab(page, 'Settings', /^Back up,/),
  'backup-shared': (page) => openFromTab(page, 'Settings', /^Back up,/, 'Create backup file'),
  about: (page) => openFromTab(page, 'Settings', /^About Tedori/),
};
