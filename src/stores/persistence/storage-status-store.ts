import { create } from 'zustand';

type StorageStatus = {
  /** Keys whose last read failed. Nothing is written to them until a read succeeds. */
  unreadKeys: readonly string[];
  /** Keys whose changes are in memory only because their last write failed. */
  unsavedKeys: readonly string[];
  /** Keys whose unreadable value was moved to a quarantine key and has not been acknowledged by the user. */
  quarantinedKeys: readonly string[];
};

export const useStorageStatusStore = create<StorageStatus>(() => ({
  unreadKeys: [],
  unsavedKeys: [],
  quarantinedKeys: [],
}));

/** Adds `key` to the list `listName` or removes it. Subscribers are notified only of a change. */
export function setKeyStatus(listName: keyof StorageStatus, key: string, isListed: boolean): void {
  const keys = useStorageStatusStore.getState()[listName];
  if (keys.includes(key) === isListed) return;
  useStorageStatusStore.setState({
    [listName]: isListed ? [...keys, key] : keys.filter((listedKey) => listedKey !== key),
  });
}

export function acknowledgeQuarantinedKeys(): void {
  useStorageStatusStore.setState({ quarantinedKeys: [] });
}
