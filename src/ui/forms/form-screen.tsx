import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { type FieldErrors, type FieldValues, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonVariant } from '../button';
import { HeaderButtons, HeaderTextButton } from '../header-buttons';
import { Notice } from '../notice';
import { Screen } from '../screen';
import { SPACE } from '../theme';
import { InvalidFieldsContext } from './invalid-fields';
import { useDiscardGuard } from './use-discard-guard';
import { useErrorFocus } from './use-error-focus';
import type { LedgerForm } from './use-ledger-form';

/** A failure is shown in the form. Null or no value means that the user cancelled. */
export type SubmitOutcome = { ok: true } | { ok: false; message: string } | null | undefined;
type FormHandler = () => SubmitOutcome | Promise<SubmitOutcome>;

export interface FormAction {
  label: string;
  variant?: ButtonVariant;
  onPress: FormHandler;
}

interface FormScreenProps<Values extends FieldValues, Output> {
  form: LedgerForm<Values, Output>;
  title: string;
  submitLabel?: string;
  /** Saves and navigates. While it runs, leaving the screen asks no question. */
  onSubmit: (output: Output) => ReturnType<FormHandler>;
  /** Buttons below the fields, such as "Delete". They run under the same rules as `onSubmit`. */
  actions?: readonly FormAction[];
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  title,
  submitLabel = 'Save',
  onSubmit,
  actions = [],
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { invalidFields, scrollRef, contentRef, focusFirstError } = useErrorFocus(() =>
    setFailureMessage(describeFirstError(errors)),
  );
  // Two taps can arrive before the next render, so the guard cannot rely on state.
  const isRunningRef = useRef(false);

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useDiscardGuard(isDirty, isRunningRef);

  async function runHandler(handler: FormHandler): Promise<void> {
    // A screen that is animating out still receives taps.
    if (isRunningRef.current || !navigation.isFocused()) return;
    isRunningRef.current = true;
    setFailureMessage(null);
    try {
      const outcome = await handler();
      if (outcome && !outcome.ok) showFailure(outcome.message);
    } finally {
      isRunningRef.current = false;
    }
  }

  function showFailure(message: string): void {
    setFailureMessage(message);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  async function submitForm(): Promise<SubmitOutcome> {
    let parsed: { output: Output } | undefined;
    await form.handleSubmit((output) => {
      parsed = { output };
    })();
    if (parsed) return onSubmit(parsed.output);
    focusFirstError();
    return null;
  }

  return (
    <Screen scrollRef={scrollRef} hidesSuccessToast>
      <HeaderButtons side="left">
        <HeaderTextButton label="Cancel" onPress={navigation.goBack} />
      </HeaderButtons>
      <HeaderButtons>
        <HeaderTextButton
          label={submitLabel}
          isPrimary
          onPress={() => void runHandler(submitForm)}
        />
      </HeaderButtons>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {failureMessage !== null && <Notice tone="danger" message={failureMessage} />}
        <View style={styles.fields}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </View>
      {actions.map(({ label, variant = 'outline', onPress }) => (
        <Button
          key={label}
          label={label}
          variant={variant}
          onPress={() => void runHandler(onPress)}
        />
      ))}
    </Screen>
  );
}

function describeFirstError(errors: FieldErrors): string {
  const message = Object.values(errors)[0]?.message;
  return typeof message === 'string' ? message : 'Check what you entered, then try again.';
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, paddingTop: SPACE.sm },
  // Each field ends in a line reserved for its error, which provides most of the spacing.
  fields: { gap: SPACE.xs },
});
