import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, type ButtonVariant } from '../button';
import type { Option } from '../options';
import { Dialog } from './dialog';

interface QuestionText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface Question<Value> extends QuestionText {
  /** By default the first choice is the primary button and the others are outlined. */
  choices: readonly (Option<Value> & { variant?: ButtonVariant })[];
}

interface Confirmation extends QuestionText {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface PendingQuestion {
  question: Question<unknown>;
  /** `choiceIndex` is null when the question was cancelled. */
  settle: (choiceIndex: number | null) => void;
}

type AskQuestion = <const Value>(question: Question<Value>) => Promise<Value | null>;

const AskQuestionContext = createContext<AskQuestion | null>(null);
const PendingQuestionContext = createContext<PendingQuestion | null>(null);

export function QuestionProvider({ children }: { children: ReactNode }): ReactNode {
  const [pendingQuestion, setPendingQuestion] = useState<PendingQuestion | null>(null);
  const [askQuestion] = useState(() => createAskQuestion(setPendingQuestion));
  return (
    <AskQuestionContext value={askQuestion}>
      <PendingQuestionContext value={pendingQuestion}>{children}</PendingQuestionContext>
    </AskQuestionContext>
  );
}

function createAskQuestion(showQuestion: (pending: PendingQuestion | null) => void): AskQuestion {
  let isPending = false;
  return async (question) => {
    // A double tap asks twice; the second question counts as cancelled.
    if (isPending) return null;
    isPending = true;
    Keyboard.dismiss();
    const choiceIndex = await new Promise<number | null>((settle) =>
      showQuestion({ question, settle }),
    );
    isPending = false;
    showQuestion(null);
    return choiceIndex === null ? null : (question.choices[choiceIndex]?.value ?? null);
  };
}

/** The promise resolves after the dialog's dismissal, to the chosen value or to null if cancelled. */
export function useAskQuestion(): AskQuestion {
  const askQuestion = use(AskQuestionContext);
  if (askQuestion === null) throw new Error('useAskQuestion requires a QuestionProvider');
  return askQuestion;
}

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const askQuestion = useAskQuestion();
  return useCallback(
    async ({ confirmLabel, isDestructive, ...text }) => {
      const variant = isDestructive ? 'destructive' : 'primary';
      const answer = await askQuestion({
        ...text,
        choices: [{ value: true, label: confirmLabel, variant }],
      });
      return answer === true;
    },
    [askQuestion],
  );
}

/** Rendered by the focused screen: iOS presents a Modal only from the topmost view controller. */
export function QuestionOutlet(): ReactNode {
  const pending = use(PendingQuestionContext);
  const [answer, setAnswer] = useState<{ pending: PendingQuestion; choiceIndex: number | null }>();
  if (pending === null) return null;

  const { choices, ...text } = pending.question;
  const isAnswered = answer?.pending === pending;
  const chooseAnswer = (choiceIndex: number | null): void => {
    if (!isAnswered) setAnswer({ pending, choiceIndex });
  };
  const settleQuestion = (): void => {
    if (isAnswered) pending.settle(answer.choiceIndex);
  };

  return (
    <Dialog
      {...text}
      visible={!isAnswered}
      onClose={() => chooseAnswer(null)}
      onDismissed={settleQuestion}
    >
      {choices.map(({ label, variant }, index) => (
        <Button
          key={label}
          label={label}
          variant={variant ?? (index === 0 ? 'primary' : 'outline')}
          onPress={() => chooseAnswer(index)}
        />
      ))}
    </Dialog>
  );
}
