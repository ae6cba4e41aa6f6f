import { appendWorkplace } from '../../../../test/builders';
import { setGoal } from '../../../../test/builders/setGoal';
import { openTab, pressButtons } from '../../../../test/e2e/support/actions';
import { createTemplateAppData, createTemplateScene, createTypicalAppData } from '../sceneData';

const DATED_AHEAD = {
  tiers: [{ minMonthlyNominations: 2, bonusPct: 5, bonusYen: 500 }],
  treatments: ['09-10', '10-23', '10-30'].map((day) => ({
    date: `2026-${day}`,
    customerType: 'regular',
  })),
};

/** Five workplaces, all worked today, which shows every marker. */
function createFiveWorkplaceAppData() {
  return ['ほぐし処 みどり', 'Aroma Kaori', 'スパ 月', 'Relax Sora'].reduce(
    (appData, name) => appendWorkplace(appData, { workplace: { name }, treatments: [{}] }),
    createTemplateAppData({ treatments: [{}] }),
  );
}

function createCalendarScene(createAppData) {
  return {
    getAppOptions: () => ({ appData: createAppData() }),
    runSteps: (page) => openTab(page, 'Calendar'),
  };
}

export const CALENDAR_STATE_SCENES = {
  'calendar-goal-reached': createCalendarScene(() =>
    setGoal(createTemplateAppData(DATED_AHEAD), 15000),
  ),
  'calendar-five-workplaces': createCalendarScene(() =>
    setGoal(createFiveWorkplaceAppData(), 9999999),
  ),
  'goal-form': {
    getAppOptions: () => ({ appData: createTypicalAppData() }),
    runSteps: (page) => pressButtons(page, /of your .* goal/),
  },
  'goal-error': createTemplateScene({}, (page) => pressButtons(page, 'Set a goal', 'Save')),
  'report-dated-ahead': createTemplateScene(DATED_AHEAD, (page) => openTab(page, 'Reports')),
};
