export default async function tearDownEmulators() {
  await globalThis.emulators.stop();
}
