import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RouteParams = {
  Dashboard: undefined;
  Arrears: undefined;
  UnitDetail: { unitId: string };
  /** Without `unitId`, adds a unit. */
  UnitForm: { unitId?: string };
  ArchiveUnitForm: { unitId: string };

  TenancyDetail: { tenancyId: string };
  /** Without `tenancyId`, adds a tenant. */
  TenantForm: { unitId: string; tenancyId?: string };
  LeaseEndForm: { tenancyId: string };
  RentChangeForm: { tenancyId: string };
  /** Records the tenancy's deposit, or edits it. */
  DepositForm: { tenancyId: string };
  DepositSettlementForm: { tenancyId: string };

  ChargeDetail: { chargeId: string };
  /** With `receiptId`, edits that payment. */
  PaymentEntry: { chargeId: string; receiptId?: string };
  /** With `chargeId`, edits that charge. */
  OneOffChargeForm: { tenancyId: string; chargeId?: string };
  AmountDueForm: { chargeId: string };
  RefundForm: { chargeId: string };

  /** With `billId`, edits that expense. */
  ExpenseForm: { unitId: string; billId?: string };
  RepeatingExpenseForm: { seriesId: string };
  PhotoViewer: { fileName: string };

  TaxPacket: undefined;
  TenantStatementForm: { tenancyId: string };

  StatementImport: undefined;
  LearnedFromStatements: undefined;

  Settings: undefined;
  TaxYearStartForm: undefined;
  SafetyCopies: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
