import type { ReactNode } from 'react';

import { isOverdue, isUnpaid } from '../../ledger/charges/charge-status';
import { isScheduledRent } from '../../ledger/tenancies/lease';
import { useDeleteCharge, useSetChargeWaived } from '../../state/charges';
import { useToast } from '../../state/toast';
import type { ChargeDetail } from '../../store/queries/charge-detail';
import { CardList } from '../../ui/card';
import { BanIcon, PencilIcon, RefundIcon, TrashIcon, UndoIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { ShareReminderRow } from '../documents/share-reminder-row';
import { useAppNavigation } from '../routes';

/** Lists only the actions that apply to the charge as it stands. */
export function ChargeActions({ charge, receipts }: ChargeDetail): ReactNode {
  const { id: chargeId, tenancyId } = charge;
  const navigation = useAppNavigation();
  const { showUndoable } = useToast();
  const setChargeWaived = useSetChargeWaived();
  const deleteCharge = useDeleteCharge();

  function deleteAndGoBack(): void {
    const outcome = deleteCharge(chargeId);
    showUndoable(outcome, 'Charge deleted');
    if (outcome.ok) navigation.goBack();
  }

  return (
    <Section title="More">
      <CardList>
        {isOverdue(charge) && <ShareReminderRow tenancyId={tenancyId} />}
        {charge.kind === 'one_off' ? (
          <ListRow
            title="Edit charge"
            icon={PencilIcon}
            onPress={() => navigation.navigate('OneOffChargeForm', { tenancyId, chargeId })}
          />
        ) : (
          <ListRow
            title="Edit amount due"
            icon={PencilIcon}
            onPress={() => navigation.navigate('AmountDueForm', { chargeId })}
          />
        )}
        {isUnpaid(charge) && (
          <ListRow
            title="Waive charge"
            icon={BanIcon}
            onPress={() => showUndoable(setChargeWaived(chargeId, true), 'Charge waived')}
          />
        )}
        {charge.waived && (
          <ListRow
            title="Take back waiver"
            icon={UndoIcon}
            onPress={() => showUndoable(setChargeWaived(chargeId, false), 'Waiver taken back')}
          />
        )}
        {charge.paidMinor > 0 && (
          <ListRow
            title="Refund"
            icon={RefundIcon}
            onPress={() => navigation.navigate('RefundForm', { chargeId })}
          />
        )}
        {!isScheduledRent(charge) && receipts.length === 0 && (
          <ListRow
            title="Delete charge"
            titleTone="danger"
            icon={TrashIcon}
            onPress={deleteAndGoBack}
          />
        )}
      </CardList>
    </Section>
  );
}
