import { createRecordingErrorReporter } from '../../dev/standIns/createRecordingErrorReporter';
import { createFakeAppearance } from './createFakeAppearance';
import { createFakeAuthentication } from './createFakeAuthentication';
import { createFakeClock, DEFAULT_NOW } from './createFakeClock';
import { createFakeDailyCopy } from './createFakeDailyCopy';
import { createFakeFiles } from './createFakeFiles';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakePdf } from './createFakePdf';
import { createFakeScreenCapture } from './createFakeScreenCapture';
import { createFakeTimePicker } from './createFakeTimePicker';
import { createIdSequence } from './createIdSequence';
import { createMemoryStorage } from './createMemoryStorage';

// One sequence for all instances, so that a restart on the same storage never repeats an id.
const createId = createIdSequence();

/** Returns the `services` prop of App. Any further option replaces the service of that name. */
export function createFakeServices({
  now = DEFAULT_NOW,
  storage = createMemoryStorage(),
  ...overrides
} = {}) {
  const clock = createFakeClock(now);
  return {
    storage,
    clock,
    createId,
    haptics: createFakeHaptics(),
    appearance: createFakeAppearance(),
    files: createFakeFiles(),
    dailyCopy: createFakeDailyCopy(clock),
    pdf: createFakePdf(),
    authentication: createFakeAuthentication(),
    screenCapture: createFakeScreenCapture(),
    errorReporter: createRecordingErrorReporter(),
    pickTime: createFakeTimePicker(),
    ...overrides,
  };
}
