import type {
  HeadingAccuracy,
  HeadingFailure,
  HeadingListener,
  HeadingReading,
  HeadingService,
} from '@/services/heading';

export type HeadingStandIn = HeadingService & {
  listeners: Set<HeadingListener>;
  /** Reports a reading to the current listeners and to later ones. */
  setHeading: (degrees: number, accuracy?: HeadingAccuracy) => void;
  /** Reports a failure to the current listeners and to later ones. */
  setFailure: (failure: HeadingFailure) => void;
};

/** Creates a compass that points south-west until `setHeading` is called. It grants a permission request. */
export function createHeadingStandIn(): HeadingStandIn {
  const listeners = new Set<HeadingListener>();
  let reading: HeadingReading = { degrees: 205, accuracy: 'high' };
  let failure: HeadingFailure | null = null;

  function notifyListener(listener: HeadingListener): void {
    if (failure) listener.onFailure(failure);
    else listener.onReading(reading);
  }

  return {
    listeners,
    setHeading: (degrees, accuracy = 'high') => {
      reading = { degrees, accuracy };
      failure = null;
      listeners.forEach(notifyListener);
    },
    setFailure: (newFailure) => {
      failure = newFailure;
      listeners.forEach(notifyListener);
    },
    watchHeading: (listener) => {
      listeners.add(listener);
      notifyListener(listener);
      return () => listeners.delete(listener);
    },
    requestPermission: async () => {
      if (failure === 'permissionRequired') failure = null;
    },
  };
}
