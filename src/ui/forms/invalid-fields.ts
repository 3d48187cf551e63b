import {
  type ComponentRef,
  createContext,
  type RefObject,
  use,
  useLayoutEffect,
  useRef,
} from 'react';
import type { TextInput, View } from 'react-native';

export type ViewRef = RefObject<ComponentRef<typeof View> | null>;
export type InputRef = RefObject<ComponentRef<typeof TextInput> | null>;

export interface InvalidField {
  message: string;
  viewRef: ViewRef;
  inputRef?: InputRef;
  /** Expands the collapsed section that holds the field. */
  expandSection: (() => void) | null;
}

/** The mounted fields of one form that currently show an error. */
export const InvalidFieldsContext = createContext<Set<InvalidField> | null>(null);
export const ExpandSectionContext = createContext<(() => void) | null>(null);

/** Registers the field while `message` is defined. Returns the ref for the field's outer view. */
export function useInvalidFieldRef(message: string | undefined, inputRef?: InputRef): ViewRef {
  const invalidFields = use(InvalidFieldsContext);
  const expandSection = use(ExpandSectionContext);
  const viewRef: ViewRef = useRef(null);

  useLayoutEffect(() => {
    if (message === undefined || invalidFields === null) return;
    const field = { message, viewRef, inputRef, expandSection };
    invalidFields.add(field);
    return () => {
      invalidFields.delete(field);
    };
  }, [message, inputRef, expandSection, invalidFields]);

  return viewRef;
}

/** Fields register in the order of their errors, so the visual order has to be measured. */
export async function findTopmostField(
  fields: Iterable<InvalidField>,
): Promise<{ field: InvalidField; top: number } | undefined> {
  const positions = await Promise.all(
    [...fields].map(async (field) => ({ field, top: await measureTop(field.viewRef) })),
  );
  return positions.sort((first, second) => first.top - second.top)[0];
}

/** The view's top edge in window coordinates. */
export function measureTop({ current: view }: ViewRef): Promise<number> {
  if (view === null) return Promise.resolve(0);
  return new Promise((resolve) => view.measureInWindow((_left, top) => resolve(top)));
}
