import { type ReactNode, useRef } from 'react';

import type { Review } from '../../bank/matching/review';
import { useSaveReview } from '../../state/bank';
import { usePlayHaptic } from '../../state/haptics';
import { useToast } from '../../state/toast';
import type { OpenedStatement } from '../../tasks/bank/open-statement';
import { Button } from '../../ui/button';
import { useDiscardGuard } from '../../ui/forms/use-discard-guard';
import { useAppNavigation } from '../routes';
import { formatEntryCounts } from './line-text';

interface SaveReviewButtonProps {
  statement: OpenedStatement;
  review: Review;
  /** Whether the user has changed any line. */
  isDirty: boolean;
}

export function SaveReviewButton({ statement, review, isDirty }: SaveReviewButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const saveReview = useSaveReview();
  const playHaptic = usePlayHaptic();
  const { showError, showUndoable } = useToast();
  // A second tap can arrive before the screen has closed.
  const isSavedRef = useRef(false);
  useDiscardGuard(isDirty, isSavedRef);
  const entryCounts = formatEntryCounts(review.entries);

  function saveAndClose(): void {
    if (isSavedRef.current) return;
    const outcome = saveReview(statement, review);
    if (!outcome.ok) {
      showError(outcome.message);
      return;
    }
    isSavedRef.current = true;
    if (entryCounts !== null) {
      playHaptic();
      showUndoable(outcome, `${entryCounts} recorded`);
    } else if (review.entries.length > 0) {
      showUndoable(outcome, 'Statement matched to your records');
    }
    navigation.goBack();
  }

  return (
    <Button label={entryCounts === null ? 'Done' : `Save ${entryCounts}`} onPress={saveAndClose} />
  );
}
