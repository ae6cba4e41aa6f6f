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
async function saveStableScreenshot(page, filePath) {
  let image = await page.screenshot({ animations: 'disabled' });
  await expect(async () => {
    const previousImage = image;
    await page.waitForTimeout(150);
    image = await page.screenshot({ animations: 'disabled' });
    expect(image.equals(previousImage), `${filePath} is still animating`).toBe(true);
  }).toPass({ intervals: [0], timeout: 20_000 });
  await writeFile(filePath, image);
}

/** Writes build/screenshots/<project>/<name>.png, then <name>-2.png and on while it scrolls. */
export async function captureScreen(page, name) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build/screenshots', test.info().project.name);
  await mkdir(outputDirectory, { recursive: true });
  await page.evaluate(() => document.fonts.ready);
  await saveStableScreenshot(page, path.join(outputDirectory, `${name}.png`));

  const scroller = (await page.evaluateHandle(findVisibleScroller)).asElement();
  if (!scroller) return;

  const initialScrollTop = await scroller.evaluate((element) => element.scrollTop);
  let imageCount = 1;
  while (await scroller.evaluate(scrollForward, SCROLL_STEP_RATIO)) {
    imageCount += 1;
    await saveStableScreenshot(page, path.join(outputDirectory, `${name}-${imageCount}.png`));
  }
  await scroller.evaluate((element, scrollTop) => {
    element.scrollTop = scrollTop;
  }, initialScrollTop);
}
