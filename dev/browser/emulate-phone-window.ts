import { Dimensions, type ScaledSize } from 'react-native';

import { scaleText } from './scale-text';

/** Makes `Dimensions` report `fontScale` and the width of the phone frame in public/index.html. */
export function emulatePhoneWindow(fontScale: number): void {
  if (!(fontScale > 0)) throw new Error(`fontScale must be a positive number, received ${fontScale}.`);

  const getBrowserSize = Dimensions.get.bind(Dimensions);
  // useWindowDimensions requires the same object until the window changes.
  const phoneSizes = new WeakMap<ScaledSize, ScaledSize>();
  Dimensions.get = (dimension): ScaledSize => {
    const browserSize = getBrowserSize(dimension);
    const phoneSize = phoneSizes.get(browserSize) ?? {
      ...browserSize,
      width: document.body.clientWidth,
      fontScale,
    };
    phoneSizes.set(browserSize, phoneSize);
    return phoneSize;
  };

  if (fontScale !== 1) scaleText(fontScale);
}
