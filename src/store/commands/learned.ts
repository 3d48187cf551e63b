import type { AnswerDraft, PayeeDraft, PayerDraft } from '../../ledger/bank/bank-import';
import { listLayoutAnswers, listPayeeGroupParts } from '../queries/learned';
import type { CommandContext } from '../run-command';
import { layoutAnswers, learnedPayees, learnedPayers } from '../schema';

export function savePayer({ rows, createId }: CommandContext, { id, ...fields }: PayerDraft): void {
  if (id === null) rows.insert(learnedPayers, { ...fields, id: createId() });
  else rows.update(learnedPayers, id, fields);
}

export function deletePayer({ rows }: CommandContext, payerId: string): void {
  rows.delete(learnedPayers, payerId);
}

export function savePayeeGroup(context: CommandContext, { unitIds, ...fields }: PayeeDraft): void {
  if (fields.groupId !== null) deletePayeeGroup(context, fields.groupId);
  const groupId = fields.groupId ?? context.createId();
  for (const unitId of unitIds) {
    context.rows.insert(learnedPayees, { ...fields, id: context.createId(), groupId, unitId });
  }
}

export function deletePayeeGroup(context: CommandContext, groupId: string): void {
  for (const { id } of listPayeeGroupParts(context, groupId)) {
    context.rows.delete(learnedPayees, id);
  }
}

/** Replaces any earlier answer to the same question for the same layout. */
export function saveLayoutAnswer(context: CommandContext, answer: AnswerDraft): void {
  const earlierAnswer = listLayoutAnswers(context).find(
    ({ layoutSignature, topic }) =>
      layoutSignature === answer.layoutSignature && topic === answer.topic,
  );
  if (earlierAnswer) context.rows.update(layoutAnswers, earlierAnswer.id, answer);
  else context.rows.insert(layoutAnswers, { ...answer, id: context.createId() });
}

export function deleteLayoutAnswer({ rows }: CommandContext, answerId: string): void {
  rows.delete(layoutAnswers, answerId);
}
