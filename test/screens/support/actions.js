import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../../src/navigation/TabBar';
import { advanceTime } from './renderApp';

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Presses each button in turn. */
export async function pressButtons(...names) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export function selectRadio(name) {
  return pressControl('radio', name);
}

export async function toggleSwitch(name) {
  const control = screen.getByRole('switch', { name });
  fireEvent(control, 'valueChange', !control.props.value);
  await advanceTime();
}

export function toggleCheckbox(name) {
  return pressControl('checkbox', name);
}

export function openTab(name) {
  return pressControl(TAB_ROLE, name);
}

/** Replaces the text of each labelled input, then leaves it. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const input = screen.getByLabelText(label);
    fireEvent(input, 'focus');
    fireEvent.changeText(input, text);
    fireEvent(input, 'blur');
    await advanceTime();
  }
}

/** The second press arrives before the app has handled the first. */
export async function pressButtonTwice(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
}
