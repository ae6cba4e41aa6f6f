// The steps from the calendar to each screen, sheet and dialog. They need two workplaces, of which
// the active one is paid daily and has a treatment and an expense today.
import { CALENDAR_SCENES } from './screens/calendarScenes';
import { DAY_SCENES } from './screens/dayScenes';
import { RECORD_SCENES } from './screens/recordScenes';
import { REPORT_SCENES } from './screens/reportScenes';
import { SEARCH_SCENES } from './screens/searchScenes';
import { SETTINGS_SCENES } from './screens/settingsScenes';
import { TAX_SCENES } from './screens/taxScenes';
import { TREATMENT_SCENES } from './screens/treatmentScenes';
import { WORKPLACE_SCENES } from './screens/workplaceScenes';

export const SCREEN_SCENES = {
  ...CALENDAR_SCENES,
  ...DAY_SCENES,
  ...TREATMENT_SCENES,
  ...RECORD_SCENES,
  ...SEARCH_SCENES,
  ...REPORT_SCENES,
  ...TAX_SCENES,
  ...WORKPLACE_SCENES,
  ...SETTINGS_SCENES,
};
