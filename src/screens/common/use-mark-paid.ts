import type { Currency, MinorUnits } from '../../ledger/money/money';
import { usePlayHaptic } from '../../state/haptics';
import { useMarkChargePaid } from '../../state/payments';
import { useToast } from '../../state/toast';
import { useFormatMoney } from '../../ui/ui-provider';
import { useAppNavigation } from '../routes';

interface UnpaidCharge {
  id: string;
  name: string;
  balanceMinor: MinorUnits;
}

/** Pays a charge's balance in one step, then offers "Undo" and "Edit". */
export function useMarkPaid(): (charge: UnpaidCharge, currency: Currency) => void {
  const markChargePaid = useMarkChargePaid();
  const playHaptic = usePlayHaptic();
  const formatMoney = useFormatMoney();
  const navigation = useAppNavigation();
  const { showError, showUndoable } = useToast();

  return ({ id, name, balanceMinor }, currency) => {
    const outcome = markChargePaid(id);
    if (!outcome.ok) {
      showError(outcome.message);
      return;
    }
    playHaptic();
    showUndoable(outcome, `${formatMoney(balanceMinor, currency)} recorded for ${name}`, [
      {
        label: 'Edit',
        onPress: () =>
          navigation.navigate('PaymentEntry', { chargeId: id, receiptId: outcome.result }),
      },
    ]);
  };
}
