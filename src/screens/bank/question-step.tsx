import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { BankTransaction } from '../../bank/statement';
import type { AnswerDraft } from '../../ledger/bank/bank-import';
import { formatDate } from '../../ledger/dates/date-format';
import { getAbsoluteAmount } from '../../ledger/money/money';
import { formatAmount } from '../../ledger/money/money-format';
import type { StatementQuestion } from '../../tasks/bank/open-statement';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Inline, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/section';
import { Text } from '../../ui/text';
import { useRegion } from '../../ui/ui-provider';
import { formatLineTitle } from './line-text';

interface QuestionStepProps {
  fileName: string;
  question: StatementQuestion;
  onAnswer: (answer: AnswerDraft) => void;
  /** Called for the back button and the back gesture, instead of leaving the screen. */
  onBack: () => void;
}

/** Shows the first lines as each answer would read them. */
export function QuestionStep({
  fileName,
  question,
  onAnswer,
  onBack,
}: QuestionStepProps): ReactNode {
  const { layoutSignature, topic, prompt, options } = question;
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });

  return (
    <Screen>
      <ScreenTitle
        title={prompt}
        subtitle={`Your answer is remembered for files like ${fileName}.`}
      />
      {options.map(({ answer, label, preview }) => {
        const Container = preview.length > 0 ? Card : Stack;
        return (
          <Container key={answer} gap="md">
            {preview.map((transaction, index) => (
              <PreviewRow key={index} transaction={transaction} />
            ))}
            <Button
              variant="outline"
              label={label}
              onPress={() => onAnswer({ layoutSignature, topic, answer, label, fileName })}
            />
          </Container>
        );
      })}
    </Screen>
  );
}

function PreviewRow({ transaction }: { transaction: BankTransaction }): ReactNode {
  const { date, amountMinor } = transaction;
  const amount = formatAmount(getAbsoluteAmount(amountMinor), useRegion());
  return (
    <Stack gap="none">
      <Inline justify="between" wrap>
        <Text variant="smallStrong">{formatDate(date)}</Text>
        <Text variant="smallStrong">{`${amount} ${amountMinor < 0 ? 'out' : 'in'}`}</Text>
      </Inline>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {formatLineTitle(transaction)}
      </Text>
    </Stack>
  );
}
