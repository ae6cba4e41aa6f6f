import { DEFAULT_NOW } from '../fakes/createFakeClock';
import { createIdSequence } from '../fakes/createIdSequence';

// One sequence for every builder, so that a document built in several steps has no duplicate id.
const createSequentialId = createIdSequence();

/** The prefix keeps built ids apart from those of the fake services, and sorts before them. */
function createId() {
  return `built-${createSequentialId()}`;
}

/** Returns the `{ now, createId }` argument of the domain's edits. */
export function createContext(now = DEFAULT_NOW) {
  return { now, createId };
}
