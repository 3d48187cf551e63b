import { type RefObject, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { announceMessage } from '../announce-message';
import type { ScreenScrollView } from '../screen';
import { findTopmostField, type InvalidField, measureTop, type ViewRef } from './invalid-fields';

interface ErrorFocus {
  invalidFields: Set<InvalidField>;
  scrollRef: RefObject<ScreenScrollView | null>;
  /** For the first view inside the scroll view. */
  contentRef: ViewRef;
  focusFirstError: () => void;
}

/** `onNoInvalidField` is called when no mounted field shows the error that blocked the submit. */
export function useErrorFocus(onNoInvalidField: () => void): ErrorFocus {
  const [invalidFields] = useState(() => new Set<InvalidField>());
  const [requestCount, setRequestCount] = useState(0);
  const scrollRef = useRef<ScreenScrollView>(null);
  const contentRef: ViewRef = useRef(null);

  const focusTopmostField = useEffectEvent(async () => {
    const topmost = await findTopmostField(invalidFields);
    if (topmost === undefined) {
      onNoInvalidField();
      return;
    }

    const contentTop = await measureTop(contentRef);
    scrollRef.current?.scrollTo({ y: topmost.top - contentTop, animated: false });
    const input = topmost.field.inputRef?.current;
    if (input) input.focus();
    else Keyboard.dismiss();
    announceMessage(topmost.field.message);
  });

  // An effect runs after the fields have registered their errors. Their sections expand in the
  // same frame, and are measurable in the next.
  useLayoutEffect(() => {
    if (requestCount === 0) return;
    for (const field of invalidFields) field.expandSection?.();
    const frameId = requestAnimationFrame(() => void focusTopmostField());
    return () => cancelAnimationFrame(frameId);
  }, [requestCount, invalidFields]);

  return {
    invalidFields,
    scrollRef,
    contentRef,
    focusFirstError: () => setRequestCount((count) => count + 1),
  };
}
