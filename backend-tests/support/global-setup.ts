import { startEmulators } from '../../dev/emulators/start-emulators';
import { warmUpCallables } from '../../dev/emulators/warm-up-callables';

export default async function setUpEmulators() {
  globalThis.emulators = await startEmulators();
  await warmUpCallables();
}
