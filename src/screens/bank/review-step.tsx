import { type ReactNode, useMemo, useState } from 'react';

import type { Decision, ReviewLine } from '../../bank/matching/review';
import { useReviewer } from '../../state/bank';
import type { OpenedStatement } from '../../tasks/bank/open-statement';
import { Disclosure } from '../../ui/disclosure';
import { DISCARD_CONFIRMATION } from '../../ui/forms/use-discard-guard';
import { ListScreen } from '../../ui/list-screen';
import { useConfirm } from '../../ui/overlays/question';
import { Section } from '../../ui/section';
import { LineDialog } from './line-dialog';
import { LineRow } from './line-row';
import { ReviewHeader } from './review-header';
import { listReviewItems, type ReviewItem } from './review-items';
import { SaveReviewButton } from './save-review-button';
import { UnpaidTenancies } from './unpaid-tenancies';

interface ReviewStepProps {
  statement: OpenedStatement;
  onChangeAnswers: () => void;
}

export function ReviewStep({ statement, onChangeAnswers }: ReviewStepProps): ReactNode {
  const confirm = useConfirm();
  const buildReview = useReviewer(statement);
  const [decisions, setDecisions] = useState<ReadonlyMap<string, Decision>>(new Map());
  const [expandedTitles, setExpandedTitles] = useState<readonly string[]>([]);
  // The line stays set while the dialog animates out.
  const [dialog, setDialog] = useState<{ reviewLine: ReviewLine; isOpen: boolean }>();
  const isDirty = decisions.size > 0;
  const review = useMemo(() => buildReview(decisions), [buildReview, decisions]);
  const items = useMemo(
    () => listReviewItems(review.lines, expandedTitles),
    [review, expandedTitles],
  );

  /** A null `decision` restores the matcher's verdict. */
  function setDecision({ line }: ReviewLine, decision: Decision | null): void {
    setDecisions((previous) => {
      const next = new Map(previous);
      if (decision === null) next.delete(line.key);
      else next.set(line.key, decision);
      return next;
    });
  }

  async function changeAnswers(): Promise<void> {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onChangeAnswers();
  }

  function setExpanded(title: string, isExpanded: boolean): void {
    const otherTitles = expandedTitles.filter((other) => other !== title);
    setExpandedTitles(isExpanded ? [...otherTitles, title] : otherTitles);
  }

  function renderItem(item: ReviewItem): ReactNode {
    switch (item.type) {
      case 'heading':
        return <Section title={item.title} />;
      case 'toggle':
        return (
          <Disclosure
            label={item.label}
            isExpanded={item.isExpanded}
            onChange={(isExpanded) => setExpanded(item.title, isExpanded)}
          />
        );
      case 'line':
        return (
          <LineRow
            reviewLine={item.reviewLine}
            ledger={review.ledger}
            onDecide={(decision) => setDecision(item.reviewLine, decision)}
            onEdit={() => setDialog({ reviewLine: item.reviewLine, isOpen: true })}
          />
        );
    }
  }

  return (
    <>
      <ListScreen
        items={items}
        getKey={(item) => item.key}
        renderItem={renderItem}
        isOutsideCard={isHeading}
        hidesSuccessToast
        header={
          <ReviewHeader
            statement={statement}
            review={review}
            onChangeAnswers={() => void changeAnswers()}
          />
        }
        listFooter={<UnpaidTenancies review={review} />}
        footer={<SaveReviewButton statement={statement} review={review} isDirty={isDirty} />}
      />
      {dialog && (
        <LineDialog
          key={dialog.reviewLine.line.key}
          visible={dialog.isOpen}
          reviewLine={dialog.reviewLine}
          ledger={review.ledger}
          onDecide={(decision) => setDecision(dialog.reviewLine, decision)}
          onClose={() => setDialog({ ...dialog, isOpen: false })}
          onDismissed={() => setDialog(undefined)}
        />
      )}
    </>
  );
}

function isHeading(item: ReviewItem): boolean {
  return item.type === 'heading';
}
