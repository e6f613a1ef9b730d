import type { TextProps } from 'react-native';

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null; stateNode: unknown };

/**
 * Returns the limit that the props of the component behind `element` put on its font scale, if any.
 * react-native-web does not pass those props to the DOM, so they are read from React's tree.
 */
function findMaxFontScale(element: Element): number | undefined {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (let fiber = hostFiber?.return; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return undefined;
}

function setFontScale(element: HTMLElement, fontScale: number): void {
  element.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
}

/** Scales all text by `fontScale`, as a phone's text size setting does. Chromium applies it only in device emulation. */
export function scaleText(fontScale: number): void {
  setFontScale(document.body, fontScale);
  new MutationObserver(() => {
    for (const element of document.body.querySelectorAll<HTMLElement>('*')) {
      const maxFontScale = findMaxFontScale(element);
      if (maxFontScale !== undefined) setFontScale(element, Math.min(fontScale, maxFontScale));
    }
  }).observe(document.body, { childList: true, subtree: true });
}
