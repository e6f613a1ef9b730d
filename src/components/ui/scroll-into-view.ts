import type { HostInstance, ScrollViewInstance } from 'react-native';

import { SPACING } from '@/theme';

/** Scrolls down until the bottom edge of `element` is inside `scrollView`. Does nothing if it already is. */
export function scrollIntoView(scrollView: ScrollViewInstance, element: HostInstance): void {
  const hiddenHeight = element.getBoundingClientRect().bottom - scrollView.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight + SPACING.sm });
}
