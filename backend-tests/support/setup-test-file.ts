import { setLogLevel } from 'firebase/firestore';

// Firebase Auth captures `fetch` when it is imported, so the spy is installed first. It calls through.
jest.spyOn(globalThis, 'fetch');

// Firestore logs every denied write, and these tests cause hundreds.
setLogLevel('silent');
