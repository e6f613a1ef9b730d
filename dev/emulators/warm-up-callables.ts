import { REQUEST_SCHEMAS, type CallableName } from '../../contract/callables';
import { EMULATOR_HOST, EMULATOR_OPTIONS } from './emulator-config';

const FUNCTIONS_URL = `http://${EMULATOR_HOST}:5001/${EMULATOR_OPTIONS.projectId}/us-central1`;

/** The most calls that a test makes at once, for the callables where that is more than one. */
const CONCURRENCY_BY_NAME: Partial<Record<CallableName, number>> = {
  createProfile: 3,
  reportChallengeCount: 3,
  requestCompanionship: 2,
  sendReminder: 5,
};

async function sendInvalidRequest(name: CallableName): Promise<void> {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Connection: 'close' },
    body: JSON.stringify({ data: null }),
  });
  const body = await response.text();
  if (response.status !== 400)
    throw new Error(`${name} returned HTTP status ${response.status}, expected 400: ${body}`);
}

/**
 * Starts the callables' processes. The emulator starts one for each concurrent call when it arrives, which on
 * a loaded machine can exceed the client's 15 s timeout and keeps concurrent calls from overlapping.
 */
export async function warmUpCallables(): Promise<void> {
  for (const name of Object.keys(REQUEST_SCHEMAS) as CallableName[]) {
    await Promise.all(Array.from({ length: CONCURRENCY_BY_NAME[name] ?? 1 }, () => sendInvalidRequest(name)));
  }
}
