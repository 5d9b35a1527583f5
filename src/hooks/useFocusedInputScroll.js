import { createContext, useCallback, useRef } from 'react';

import { SPACING } from '../theme/metrics';

/** Receives the native input that gains focus, and null when it loses focus. */
export const InputFocusContext = createContext(() => {});

/**
 * Keeps the focused input visible when the keyboard shrinks a form. Give `scrollProps` to the
 * ScrollView, `contentRef` to its only child, and `setFocusedInput` to InputFocusContext.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const stateRef = useRef({ input: null, offset: 0, viewportHeight: 0 });

  const scrollToInput = useCallback(() => {
    stateRef.current.input?.measureLayout(contentRef.current, (left, top, width, height) => {
      const { offset, viewportHeight } = stateRef.current;
      const minimumOffset = top + height + SPACING.edge - viewportHeight;
      // The platform follows the cursor in an input that is taller than the viewport.
      if (height < viewportHeight && offset < minimumOffset)
        scrollRef.current?.scrollTo({ y: minimumOffset });
    });
  }, []);

  const setFocusedInput = useCallback(
    (input) => {
      stateRef.current.input = input;
      scrollToInput();
    },
    [scrollToInput],
  );

  const scrollProps = {
    ref: scrollRef,
    scrollEventThrottle: 32,
    onScroll(event) {
      stateRef.current.offset = event.nativeEvent.contentOffset.y;
    },
    onLayout(event) {
      stateRef.current.viewportHeight = event.nativeEvent.layout.height;
      scrollToInput();
    },
  };

  function scrollToTop() {
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return { scrollProps, contentRef, setFocusedInput, scrollToTop };
}
