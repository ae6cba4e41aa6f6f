// Flows of the workplace editor. Each starts on its Pay section unless it says otherwise.
import { screen } from '@testing-library/react-native';

import {
  fillFields,
  listTreatmentLabels,
  openTab,
  pressButtons,
  renderWorkplaceEditor,
  selectRadio,
} from '../../support';

export const QUESTION_TITLE = "Apply to this month's treatments?";

export function createFixedPay(amountYen) {
  return { free: amountYen, nominated: amountYen, regular: amountYen };
}

export function openRule(label) {
  return pressButtons(/^More salon rules/, new RegExp(`^${label}, `));
}

/** Starts the app on buildAppData(description), opens a rule, and returns the services. */
export async function renderRule(label, description) {
  const services = await renderWorkplaceEditor(description);
  await openRule(label);
  return services;
}

/** Puts a rule into the draft, and returns to the Pay section. */
export async function fillRule(label, textByLabel) {
  await openRule(label);
  await fillFields(textByLabel);
  await pressButtons('Done', 'Back');
}

export async function pickTierBasis(title) {
  await pressButtons(/^What counts, /);
  await selectRadio(new RegExp(`^${title}, `));
}

/** Saves a draft that raises no question, and ends on the calendar. */
export async function saveDraft() {
  await pressButtons('Save changes');
  await openTab('Calendar');
}

/** Saves with the question's default answer, or with `answerPattern`, and ends on the calendar. */
export async function saveDraftAndAnswer(answerPattern) {
  await pressButtons('Save changes');
  if (answerPattern) await selectRadio(answerPattern);
  await pressButtons('Save');
  await openTab('Calendar');
}

export function listHeadings(pattern) {
  return screen.getAllByRole('heading', { name: pattern }).map(({ props }) => props.children);
}

/** Returns the treatment rows of Day detail without their start times. */
export function listTreatmentPay() {
  return listTreatmentLabels().map((label) => label.slice('HH:mm, '.length));
}

export const FIXED_PAY_COURSES = [
  { name: 'Body 30', minutes: 30, fixedPayYen: createFixedPay(1120) },
  { name: 'Body 60', fixedPayYen: createFixedPay(2230) },
];

export function renderFixedPayEditor(description) {
  return renderWorkplaceEditor({ courses: FIXED_PAY_COURSES, ...description });
}

/** Ends in the course editor, before Save. */
export async function typeNewCourse() {
  await selectRadio('Courses');
  await pressButtons('Add course');
  await fillFields({ Name: 'Body 90', Length: '90', Price: '6000' });
}
