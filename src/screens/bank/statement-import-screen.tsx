import { type ReactNode, useState } from 'react';

import { useOpenStatement, usePickStatementFile } from '../../state/bank';
import type { OpenResult, StatementRequest } from '../../tasks/bank/open-statement';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LandmarkIcon } from '../../ui/icons';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/section';
import { QuestionStep } from './question-step';
import { ReviewStep } from './review-step';

type Step =
  | { kind: 'start'; failureMessage?: string }
  | { kind: 'reading'; fileName: string; progress: number }
  | (OpenResult & { request: StatementRequest });

export function StatementImportScreen(): ReactNode {
  const [step, setStep] = useState<Step>({ kind: 'start' });
  const pickTask = usePickStatementFile();
  const openTask = useOpenStatement();

  async function chooseFile(): Promise<void> {
    const outcome = await pickTask.run();
    if (outcome === null) return;
    if (!outcome.ok) setStep({ kind: 'start', failureMessage: outcome.message });
    else if (outcome.result !== null) {
      await openFile({ file: outcome.result, answers: [], usesRememberedAnswers: true });
    }
  }

  async function openFile(request: StatementRequest): Promise<void> {
    const outcome = await openTask.run(request, (progress) =>
      setStep({ kind: 'reading', fileName: request.file.name, progress }),
    );
    if (outcome === null) return;
    setStep(
      outcome.ok
        ? { ...outcome.result, request }
        : { kind: 'start', failureMessage: outcome.message },
    );
  }

  function openPreviousStep(request: StatementRequest): void {
    if (request.answers.length === 0) setStep({ kind: 'start' });
    else void openFile({ ...request, answers: request.answers.slice(0, -1) });
  }

  if (step.kind === 'question') {
    const { request, question } = step;
    return (
      <QuestionStep
        fileName={request.file.name}
        question={question}
        onAnswer={(answer) => void openFile({ ...request, answers: [...request.answers, answer] })}
        onBack={() => openPreviousStep(request)}
      />
    );
  }

  if (step.kind === 'statement') {
    const { file } = step.request;
    return (
      <ReviewStep
        statement={step.statement}
        onChangeAnswers={() => void openFile({ file, answers: [], usesRememberedAnswers: false })}
      />
    );
  }

  const isBusy = pickTask.isRunning || openTask.isRunning;
  return (
    <Screen footer={<Button label="Choose file" busy={isBusy} onPress={() => void chooseFile()} />}>
      <ScreenTitle title="Import statement" />
      {step.kind === 'reading' && (
        <ProgressBar label={`Reading ${step.fileName}`} progress={step.progress} />
      )}
      {step.kind === 'start' && step.failureMessage !== undefined && (
        <Notice tone="danger" message={step.failureMessage} />
      )}
      <EmptyState
        icon={LandmarkIcon}
        title="Record rent from your bank's file"
        message="Download your transactions from your bank as CSV, OFX, QIF or CAMT.053. The file is read on this phone, and nothing is saved until you have checked it."
      />
    </Screen>
  );
}
