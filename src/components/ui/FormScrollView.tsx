import { createContext, use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import {
  Keyboard,
  ScrollView,
  type HostInstance,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';

import { scrollIntoView } from './scroll-into-view';

const ScrollViewContext = createContext<RefObject<ScrollViewInstance | null> | null>(null);

/** A scroll view whose focused `TextField` stays above the keyboard. Its parent must avoid the keyboard. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  return (
    <ScrollViewContext value={scrollViewRef}>
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...props} />
    </ScrollViewContext>
  );
}

/**
 * Scrolls a focused field into the nearest `FormScrollView` when the keyboard opens and when the field's size
 * changes. iOS does neither for a multiline input. Returns the field's `onLayout` handler.
 */
export function useScrollToField(fieldRef: RefObject<HostInstance | null>, isFocused: boolean): () => void {
  const scrollViewRef = use(ScrollViewContext);

  function scrollToField(): void {
    if (isFocused && Keyboard.isVisible() && scrollViewRef?.current && fieldRef.current) {
      scrollIntoView(scrollViewRef.current, fieldRef.current);
    }
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
    return () => subscription.remove();
  });

  return scrollToField;
}
