import { type ComponentRef, type RefObject, useEffect, useRef } from 'react';
import { type ScrollView, TextInput, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Keeps the input's label and hint in view. */
const LABEL_CLEARANCE = 64;

interface ScrollRefs {
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  /** For the only child of the scroll view. */
  contentRef: RefObject<ComponentRef<typeof View> | null>;
}

/** The keyboard shrinks a dialog. This scrolls the focused input, and the buttons below it, up. */
export function useScrollToInput(): ScrollRefs {
  const scrollRef: ScrollRefs['scrollRef'] = useRef(null);
  const contentRef: ScrollRefs['contentRef'] = useRef(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (contentRef.current === null) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top - LABEL_CLEARANCE, animated: false }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollRef, contentRef };
}
