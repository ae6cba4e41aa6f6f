import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../preview/previewSettings';

// Consecutive images overlap, so that a row cut by the edge of one is whole in the next.
const SCROLL_STEP_RATIO = 0.85;

/** Runs in the page. Returns the tallest scrollable element that no sheet or dialog covers. */
function findVisibleScroller() {
  const isScrollable = (element) =>
    element.scrollHeight > element.clientHeight + 1 &&
    ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);
  const isUncovered = (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };

  return [...document.querySelectorAll('div')]
    .filter((element) => isScrollable(element) && isUncovered(element))
    .sort((first, second) => second.clientHeight - first.clientHeight)[0];
}

/** Runs in the page. Returns false when `element` was already at its end. */
function scrollForward(element, stepRatio) {
  const previousScrollTop = element.scrollTop;
  element.scrollTop += element.clientHeight * stepRatio;
  return element.scrollTop > previousScrollTop;
}

/** Waits for two equal images, because Playwright cannot finish animations driven by JavaScript. */
async function takeStableScreenshot(page) {
  let image = await page.screenshot({ animations: 'disabled' });
  await expect(async () => {
    const previousImage = image;
    await page.waitForTimeout(150);
    image = await page.screenshot({ animations: 'disabled' });
    expect(image.equals(previousImage), 'The page is still animating').toBe(true);
  }).toPass({ intervals: [0], timeout: 20_000 });
  return image;
}

async function saveInEachScheme(page, fileName) {
  for (const colorScheme of ['light', 'dark']) {
    const directoryName = `${colorScheme}-${test.info().project.name}`;
    const outputDirectory = path.join(ROOT_DIRECTORY, 'build/screenshots', directoryName);
    await mkdir(outputDirectory, { recursive: true });
    await page.emulateMedia({ colorScheme });
    await writeFile(path.join(outputDirectory, fileName), await takeStableScreenshot(page));
  }
}

/** Writes build/screenshots/<scheme>-<width>/<name>.png, then <name>-2.png and on as it scrolls. */
export async function captureScreen(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await saveInEachScheme(page, `${name}.png`);

  const scroller = (await page.evaluateHandle(findVisibleScroller)).asElement();
  if (!scroller) return;

  let imageCount = 1;
  while (await scroller.evaluate(scrollForward, SCROLL_STEP_RATIO)) {
    imageCount += 1;
    await saveInEachScheme(page, `${name}-${imageCount}.png`);
  }
}
