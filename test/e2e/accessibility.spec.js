import { AxeBuilder } from '@axe-core/playwright';

import { createTypicalAppData } from '../../dev/screenshots/scenes/sceneData';
import { SCREEN_SCENES } from '../../dev/screenshots/scenes/screenScenes';
import { STATE_SCENES } from '../../dev/screenshots/scenes/stateScenes';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// A phone scrolls a view for a keyboard or a screen reader without a tabindex attribute.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

// Contrast cannot be measured while a dialog fades in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function findViolations(axeBuilder) {
  // The page has no frames, so axe can skip the extra page that it opens to merge their results.
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function registerTest(name, { getAppOptions, runSteps, expectsError }) {
  test(`${name} meets WCAG AA in light and dark`, async ({ page, browserErrors }) => {
    await openApp(page, getAppOptions());
    await runSteps(page);

    const lightViolations = await findViolations(
      new AxeBuilder({ page }).withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES),
    );
    await page.emulateMedia({ colorScheme: 'dark' });
    const darkViolations = await findViolations(
      new AxeBuilder({ page }).withRules('color-contrast'),
    );

    expect([...lightViolations, ...darkViolations]).toEqual([]);
    if (expectsError) expect(browserErrors.splice(0)).not.toEqual([]);
  });
}

for (const [name, runSteps] of Object.entries(SCREEN_SCENES)) {
  registerTest(name, { getAppOptions: () => ({ appData: createTypicalAppData() }), runSteps });
}

for (const [name, scene] of Object.entries(STATE_SCENES)) {
  registerTest(name, scene);
}
