import { formatMoney } from '../../ledger/money/money-format';
import type { ExcessHandling } from '../../ledger/payments/allocation';
import type { PaymentPlan } from '../../ledger/payments/payment-plan';
import type { Lease } from '../../ledger/tenancies/lease';
import type { Option } from '../../ui/options';
import { useAskQuestion } from '../../ui/overlays/question';
import { useRegion } from '../../ui/ui-provider';
import { describeSpread } from './payment-text';

const KEEP_AS_CREDIT: Option<ExcessHandling> = { value: 'credit', label: 'Keep as credit' };
const SPREAD: Option<ExcessHandling> = { value: 'spread', label: 'Spread over other charges' };

/** The overpayment warning. It resolves to null when the user cancels. */
export function useAskAboutExcess(
  chargeId: string,
  lease: Lease,
): (plan: PaymentPlan) => Promise<ExcessHandling | null> {
  const askQuestion = useAskQuestion();
  const region = useRegion();

  return ({ excessMinor, spread }) => {
    const excess = formatMoney(excessMinor, lease.unit.currency, region);
    const title = `This is ${excess} more than the balance`;
    const canSpread = spread.allocations.some((allocation) => allocation.chargeId !== chargeId);
    if (!canSpread) {
      const message = `${lease.tenancy.tenantName} has no other unpaid charge.`;
      return askQuestion({ title, message, choices: [KEEP_AS_CREDIT] });
    }
    const message = `Spreading the payment would pay:\n${describeSpread(spread, lease, region)}`;
    return askQuestion({ title, message, choices: [SPREAD, KEEP_AS_CREDIT] });
  };
}
