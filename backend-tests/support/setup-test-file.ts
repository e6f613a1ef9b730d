import { setLogLevel } from 'firebase/firestore';

const nodeFetch = globalThis.fetch;

// Firebase Auth captures `fetch` when it is imported, so the spy is installed first. It disables keep-alive:
// while Jest compiles a file, an emulator can close an idle connection that the next request would reuse.
jest.spyOn(globalThis, 'fetch').mockImplementation((url, init) => {
  const headers = new Headers(init?.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...init, headers });
});

// Firestore logs every denied write, and these tests cause hundreds.
setLogLevel('silent');
