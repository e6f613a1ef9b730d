import AsyncStorage from '@react-native-async-storage/async-storage';

// The mock's methods are already mock functions, so a fault replaces an implementation and later restores it.
const multiGet = jest.mocked(AsyncStorage.multiGet);
const setItem = jest.mocked(AsyncStorage.setItem);
const originalMultiGet = multiGet.getMockImplementation();
const originalSetItem = setItem.getMockImplementation();

/** Makes every read that includes `failingKey` reject. */
export function failReads(failingKey: string) {
  multiGet.mockImplementation((keys) =>
    keys.includes(failingKey) ? Promise.reject(new Error('read failed')) : originalMultiGet(keys),
  );
}

export function failWrites() {
  setItem.mockRejectedValue(new Error('disk full'));
}

export function clearStorageFaults() {
  multiGet.mockImplementation(originalMultiGet);
  setItem.mockImplementation(originalSetItem);
}

afterEach(clearStorageFaults);
