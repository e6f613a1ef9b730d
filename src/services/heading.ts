export type HeadingAccuracy = 'low' | 'medium' | 'high';

/** `degrees` is the direction of the phone's top edge, clockwise from true north, in [0, 360). */
export type HeadingReading = { degrees: number; accuracy: HeadingAccuracy };

/** `permissionRequired` can be resolved by a prompt, `permissionBlocked` only in the system settings. */
export type HeadingFailure = 'permissionRequired' | 'permissionBlocked' | 'unavailable';

export type HeadingListener = {
  onReading: (reading: HeadingReading) => void;
  /** Readings can still follow `unavailable`. */
  onFailure: (failure: HeadingFailure) => void;
};

export type HeadingService = {
  /** Starts the sensor without prompting for permission. Returns the function that stops it. */
  watchHeading: (listener: HeadingListener) => () => void;
  /** Prompts for the location permission, which true north requires. Never rejects. */
  requestPermission: () => Promise<void>;
};
