// A string name matches exactly. A regular expression selects the first match.
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

const DRAG_STEP_COUNT = 20;

export function getControl(page, role, name) {
  const locator = page.getByRole(role, { name, exact: true });
  return name instanceof RegExp ? locator.first() : locator;
}

/** Presses each button in turn. */
export async function pressButtons(page, ...names) {
  for (const name of names) {
    await getControl(page, 'button', name).tap();
  }
}

export function selectRadio(page, name) {
  return getControl(page, 'radio', name).tap();
}

export function toggleSwitch(page, name) {
  return getControl(page, 'switch', name).tap();
}

export function toggleCheckbox(page, name) {
  return getControl(page, 'checkbox', name).tap();
}

export function openTab(page, name) {
  return getControl(page, 'tab', name).tap();
}

/** `textByLabel` maps each input's label to the text that replaces its value. */
export async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const input = getControl(page, 'textbox', label);
    // A yen input drops its commas on focus, which would clear the selection that fill() replaces.
    await input.focus();
    await input.fill(text);
  }
}

/** Presses the button called `name` and picks a file that holds `text`. */
export async function uploadFile(page, name, text) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButtons(page, name);
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'picked.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}

/** Presses the button called `name` and returns the `{ fileName, text }` that it downloads. */
export async function downloadFile(page, name) {
  const downloadPromise = page.waitForEvent('download');
  await pressButtons(page, name);
  const download = await downloadPromise;
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** Touches the centre of `locator`, holds for `holdMs`, then drags by `x` and `y`. */
export async function dragByTouch(page, locator, { x = 0, y = 0, holdMs = 0 }) {
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress) => [
    { x: box.x + box.width / 2 + x * progress, y: box.y + box.height / 2 + y * progress },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const touchPoints = getTouchPoints(step / DRAG_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Asserts that the screen shows a figure or a ledger row with this accessibility label. */
export function expectFigure(page, label) {
  return expect(getControl(page, 'group', label).first()).toBeVisible();
}
