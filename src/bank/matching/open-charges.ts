import type { ImportTenancy } from '../../ledger/bank/bank-import';
import { MAX_EARLY_PAYMENT_DAYS } from '../../ledger/charges/rent-day';
import { getEpochDay } from '../../ledger/dates/dates';
import { getExcess, type MinorUnits, sumAmounts, ZERO_AMOUNT } from '../../ledger/money/money';
import { type Allocation, spreadPayment } from '../../ledger/payments/allocation';

interface OpenCharge {
  id: string;
  dueEpochDay: number;
  balanceMinor: MinorUnits;
}

/** The tenancies' open charges, oldest first, as the lines of one statement pay them off. */
export class OpenCharges {
  private readonly chargesByTenancy = new Map<ImportTenancy, OpenCharge[]>();

  /**
   * Whether `amountMinor` is exactly a balance, the rent, or the oldest charges together, and
   * reaches no charge that is due more than `MAX_EARLY_PAYMENT_DAYS` after `paidEpochDay`.
   */
  isExactAmount(tenancy: ImportTenancy, amountMinor: MinorUnits, paidEpochDay: number): boolean {
    let isExact = amountMinor === tenancy.rentMinor;
    let totalMinor = 0;
    for (const { dueEpochDay, balanceMinor } of this.listCharges(tenancy)) {
      if (dueEpochDay - paidEpochDay > MAX_EARLY_PAYMENT_DAYS) break;
      totalMinor += balanceMinor;
      isExact ||= amountMinor === balanceMinor || amountMinor === totalMinor;
      if (isExact && totalMinor >= amountMinor) return true;
    }
    return false;
  }

  /** Every amount for which `isExactAmount` can hold, whatever the date. */
  listExactAmounts(tenancy: ImportTenancy): Set<number> {
    const amounts = new Set<number>([tenancy.rentMinor]);
    let totalMinor = 0;
    for (const { balanceMinor } of this.listCharges(tenancy)) {
      totalMinor += balanceMinor;
      amounts.add(balanceMinor).add(totalMinor);
    }
    return amounts;
  }

  sumBalances(tenancy: ImportTenancy, lastEpochDay: number): MinorUnits {
    const dueCharges = this.listCharges(tenancy).filter(
      ({ dueEpochDay }) => dueEpochDay <= lastEpochDay,
    );
    return sumAmounts(dueCharges, (charge) => charge.balanceMinor);
  }

  /** Oldest charge first; any excess is credit on the last one. It changes no balance. */
  allocatePayment(tenancy: ImportTenancy, amountMinor: MinorUnits): Allocation[] {
    const charges = this.listCharges(tenancy);
    const firstCharge = charges[0] ?? { id: tenancy.lastChargeId, balanceMinor: ZERO_AMOUNT };
    return spreadPayment(amountMinor, firstCharge, charges);
  }

  deductPayment(tenancy: ImportTenancy, amountMinor: MinorUnits): void {
    const charges = this.listCharges(tenancy);
    let remainingMinor = amountMinor;
    for (let oldest = charges[0]; oldest && remainingMinor > 0; oldest = charges[0]) {
      const { balanceMinor } = oldest;
      oldest.balanceMinor = getExcess(balanceMinor, remainingMinor);
      remainingMinor = getExcess(remainingMinor, balanceMinor);
      if (oldest.balanceMinor === 0) charges.shift();
    }
  }

  private listCharges(tenancy: ImportTenancy): OpenCharge[] {
    let charges = this.chargesByTenancy.get(tenancy);
    if (charges === undefined) {
      charges = tenancy.openCharges.map(({ id, dueDate, balanceMinor }) => ({
        id,
        dueEpochDay: getEpochDay(dueDate),
        balanceMinor,
      }));
      this.chargesByTenancy.set(tenancy, charges);
    }
    return charges;
  }
}
