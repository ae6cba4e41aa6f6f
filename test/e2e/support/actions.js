// A string name matches exactly. A regular expression selects the first match.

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
    await getControl(page, 'textbox', label).fill(text);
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
