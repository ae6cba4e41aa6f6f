/** Groups thousands without Intl, which is slow on Hermes and depends on the device's locale. */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** (1, 'course') → '1 course'; (1200, 'course') → '1,200 courses'. */
export function formatQuantity(count, noun) {
  return `${formatInteger(count)} ${count === 1 ? noun : `${noun}s`}`;
}

/** Joins the truthy parts of a caption with a middle dot. */
export function joinCaption(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the truthy parts of an accessibility label with commas, which read as pauses. */
export function joinAccessibilityLabel(...parts) {
  return parts.filter(Boolean).join(', ');
}

/** Returns the text of a number input. `blankValue`, and an absent value, leave the input empty. */
export function toInputText(value, blankValue = null) {
  return value === undefined || value === blankValue ? '' : String(value);
}
