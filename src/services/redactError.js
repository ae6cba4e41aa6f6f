// No pattern can tell a salon's name from other words, so no text is copied from error.message.
// The reported message is assembled from the entries of this allow-list that occur in it.
const ALLOWED_PHRASES = [
  'Cannot read property',
  'Cannot read properties',
  'Cannot set property',
  'Cannot set properties',
  'Cannot convert undefined',
  'Cannot convert null',
  'of undefined',
  'of null',
  'is not a function',
  'is not callable',
  'is not iterable',
  'is not defined',
  "doesn't exist",
  'read-only property',
  'Maximum call stack size exceeded',
  'Invalid array length',
  'Invalid time value',
  'JSON Parse error',
  'Unexpected end of input',
  'Maximum update depth exceeded',
  'Too many re-renders',
  'Invalid hook call',
  'Rendered more hooks',
  'Rendered fewer hooks',
  'Element type is invalid',
  'Objects are not valid as a React child',
  'Text strings must be rendered within a <Text> component',
  'Cannot find native module',
  'Row too big to fit into CursorWindow',
  'database or disk is full',
  'No space left on device',
  'Permission denied',
];

const ERROR_TYPE_PATTERN = /^[A-Za-z]*Error$/;
const EXPO_ERROR_CODE_PATTERN = /^ERR_[A-Z_]+$/;

// "at functionName (location)" or "at location", in the format of Hermes and V8.
const FRAME_PATTERN = /^\s+at (?:(?:async |new )?([\w$.<>?]+) \()?(.+)$/;

// Captures the script's base name and line:column, without directories, host or query string.
const LOCATION_PATTERN = /([\w.-]+\.(?:js|bundle|jsbundle|hbc))(?:[?/&]\S*)?(:\d+:\d+)\)?$/;

function redactMessage({ name, code, message }) {
  const errorType = ERROR_TYPE_PATTERN.test(name) ? name : 'Error';
  const codeSuffix = EXPO_ERROR_CODE_PATTERN.test(code) ? ` (${code})` : '';
  const phrases = ALLOWED_PHRASES.filter((phrase) => message.includes(phrase));
  return `${errorType}${codeSuffix}: ${phrases.join(' … ') || '[redacted]'}`;
}

/** Returns the frame rebuilt from its code identifiers, or null when `line` is not a frame. */
function redactFrame(line) {
  const [, functionName = 'anonymous', location = ''] = FRAME_PATTERN.exec(line) ?? [];
  const [, scriptName, position] = LOCATION_PATTERN.exec(location) ?? [];
  return scriptName ? `at ${functionName} (${scriptName}${position})` : null;
}

function redactStack({ message, stack = '' }) {
  // The stack starts with the message, in which a multi-line note could have the form of a frame.
  return stack.replace(message, '').split('\n').map(redactFrame).filter(Boolean).join('\n');
}

/** Returns { message, stack } for any thrown value, without names, notes, dates or amounts. */
export function redactError(error) {
  if (!(error instanceof Error)) {
    return { message: `Thrown value of type ${typeof error}`, stack: '' };
  }
  return { message: redactMessage(error), stack: redactStack(error) };
}
