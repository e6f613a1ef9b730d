import { Dimensions, type ScaledSize } from 'react-native';

/**
 * Makes `Dimensions` report the width of the phone frame (see public/index.html) and `fontScale`,
 * and scales all text by `fontScale`. Chromium scales the text only in device emulation,
 * and, unlike a phone, ignores `maxFontSizeMultiplier` and `allowFontScaling`.
 */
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

  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
}
