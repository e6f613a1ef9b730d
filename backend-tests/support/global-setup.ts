import { startEmulators } from '../../dev/emulators/start-emulators';

export default async function setUpEmulators() {
  globalThis.emulators = await startEmulators();
}
