// These see only the focused screen, or only the dialog or sheet while one is open.
import { getDefaultNormalizer, screen } from '@testing-library/react-native';

const normalizeWhitespace = getDefaultNormalizer();

/** Returns the accessibility labels that match `pattern`, in display order. */
export function listLabels(pattern = /./) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => normalizeWhitespace(props['aria-label'] ?? props.accessibilityLabel));
}

export function listTreatmentLabels() {
  return listLabels(/^\d\d:\d\d, /);
}

export function getRadio(name) {
  return screen.getByRole('radio', { name });
}

/** Returns the nearest ancestor that is a native view. */
export function getHostParent({ parent }) {
  return typeof parent.type === 'string' ? parent : getHostParent(parent);
}

export function expectLabels(...labels) {
  expect(listLabels()).toEqual(expect.arrayContaining(labels));
}

export function expectNoLabel(pattern) {
  expect(listLabels(pattern)).toEqual([]);
}

export function expectText(pattern) {
  expect(screen.getByText(pattern)).toBeOnTheScreen();
}

export function expectNoText(pattern) {
  expect(screen.queryAllByText(pattern).map(({ props }) => props.children)).toEqual([]);
}

export function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}
