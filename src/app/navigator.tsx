import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { LearnedFromStatementsScreen } from '../screens/bank/learned-from-statements-screen';
import { StatementImportScreen } from '../screens/bank/statement-import-screen';
import { AmountDueFormScreen } from '../screens/charges/amount-due-form-screen';
import { ChargeDetailScreen } from '../screens/charges/charge-detail-screen';
import { OneOffChargeFormScreen } from '../screens/charges/one-off-charge-form-screen';
import { ArrearsScreen } from '../screens/dashboard/arrears-screen';
import { DashboardScreen } from '../screens/dashboard/dashboard-screen';
import { TaxPacketScreen } from '../screens/documents/tax-packet-screen';
import { TenantStatementFormScreen } from '../screens/documents/tenant-statement-form-screen';
import { ExpenseFormScreen } from '../screens/expenses/expense-form-screen';
import { PhotoViewerScreen } from '../screens/expenses/photo-viewer-screen';
import { RepeatingExpenseFormScreen } from '../screens/expenses/repeating-expense-form-screen';
import { PaymentEntryScreen } from '../screens/payments/payment-entry-screen';
import { RefundFormScreen } from '../screens/payments/refund-form-screen';
import type { RouteParams } from '../screens/routes';
import { SafetyCopiesScreen } from '../screens/safety/safety-copies-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { TaxYearStartFormScreen } from '../screens/settings/tax-year-start-form-screen';
import { DepositFormScreen } from '../screens/tenancies/deposit-form-screen';
import { DepositSettlementFormScreen } from '../screens/tenancies/deposit-settlement-form-screen';
import { LeaseEndFormScreen } from '../screens/tenancies/lease-end-form-screen';
import { RentChangeFormScreen } from '../screens/tenancies/rent-change-form-screen';
import { TenancyDetailScreen } from '../screens/tenancies/tenancy-detail-screen';
import { TenantFormScreen } from '../screens/tenancies/tenant-form-screen';
import { ArchiveUnitFormScreen } from '../screens/units/archive-unit-form-screen';
import { UnitDetailScreen } from '../screens/units/unit-detail-screen';
import { UnitFormScreen } from '../screens/units/unit-form-screen';
import {
  createRootScreenOptions,
  DETAIL_SCREEN_OPTIONS,
  FORM_SCREEN_OPTIONS,
  useNavigationStyle,
} from '../ui/navigation-theme';
import { useDismissToastOnPush } from './use-dismiss-toast-on-push';
import { useReminderNavigation } from './use-reminder-navigation';

const Stack = createNativeStackNavigator<RouteParams>();

/**
 * Each group lists its screens in the order of `RouteParams`. With Metro's inline requires,
 * `getComponent` loads a screen's code when it is first opened.
 */
export function Navigator(): ReactNode {
  const { theme, screenOptions } = useNavigationStyle();
  const dismissToastOnPush = useDismissToastOnPush();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  useReminderNavigation(navigationRef);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={dismissToastOnPush}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen
          name="Dashboard"
          component={DashboardScreen}
          options={createRootScreenOptions('Rent Ledger')}
        />
        <Stack.Group screenOptions={DETAIL_SCREEN_OPTIONS}>
          <Stack.Screen name="Arrears" getComponent={() => ArrearsScreen} />
          <Stack.Screen name="UnitDetail" getComponent={() => UnitDetailScreen} />
          <Stack.Screen name="TenancyDetail" getComponent={() => TenancyDetailScreen} />
          <Stack.Screen name="ChargeDetail" getComponent={() => ChargeDetailScreen} />
          <Stack.Screen name="TaxPacket" getComponent={() => TaxPacketScreen} />
          <Stack.Screen name="StatementImport" getComponent={() => StatementImportScreen} />
          <Stack.Screen
            name="LearnedFromStatements"
            getComponent={() => LearnedFromStatementsScreen}
          />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="SafetyCopies" getComponent={() => SafetyCopiesScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={FORM_SCREEN_OPTIONS}>
          <Stack.Screen name="UnitForm" getComponent={() => UnitFormScreen} />
          <Stack.Screen name="ArchiveUnitForm" getComponent={() => ArchiveUnitFormScreen} />
          <Stack.Screen name="TenantForm" getComponent={() => TenantFormScreen} />
          <Stack.Screen name="LeaseEndForm" getComponent={() => LeaseEndFormScreen} />
          <Stack.Screen name="RentChangeForm" getComponent={() => RentChangeFormScreen} />
          <Stack.Screen name="DepositForm" getComponent={() => DepositFormScreen} />
          <Stack.Screen
            name="DepositSettlementForm"
            getComponent={() => DepositSettlementFormScreen}
          />
          <Stack.Screen name="PaymentEntry" getComponent={() => PaymentEntryScreen} />
          <Stack.Screen name="OneOffChargeForm" getComponent={() => OneOffChargeFormScreen} />
          <Stack.Screen name="AmountDueForm" getComponent={() => AmountDueFormScreen} />
          <Stack.Screen name="RefundForm" getComponent={() => RefundFormScreen} />
          <Stack.Screen name="ExpenseForm" getComponent={() => ExpenseFormScreen} />
          <Stack.Screen
            name="RepeatingExpenseForm"
            getComponent={() => RepeatingExpenseFormScreen}
          />
          <Stack.Screen name="TenantStatementForm" getComponent={() => TenantStatementFormScreen} />
          <Stack.Screen name="TaxYearStartForm" getComponent={() => TaxYearStartFormScreen} />
        </Stack.Group>
        <Stack.Screen
          name="PhotoViewer"
          getComponent={() => PhotoViewerScreen}
          options={{ presentation: 'fullScreenModal', title: 'Receipt photo' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
