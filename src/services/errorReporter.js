import { SCHEMA_VERSION } from '../domain/document/appData';
import { redactError } from './redactError';

const REQUEST_TIMEOUT_MS = 5000;

export function createErrorReporter({ endpointUrl, appVersion }) {
  /** Posts one redacted report. Never rejects, so callers need not await it. */
  async function reportError(error) {
    if (!endpointUrl) return;

    const abortController = new AbortController();
    const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      await fetch(endpointUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        credentials: 'omit',
        body: JSON.stringify({ appVersion, schemaVersion: SCHEMA_VERSION, ...redactError(error) }),
        signal: abortController.signal,
      });
    } catch {
      // Offline, refused or timed out: the report is dropped, with no retry and no message.
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return { reportError };
}
