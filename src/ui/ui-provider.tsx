import { createContext, type ReactNode, use, useCallback, useMemo } from 'react';

import type { IsoDate } from '../ledger/dates/dates';
import type { Currency, MinorUnits } from '../ledger/money/money';
import { formatMoney } from '../ledger/money/money-format';
import type { Region } from '../ledger/settings/region';
import type { DatePicker } from '../ports/date-picker';
import { QuestionProvider } from './overlays/question';

interface UiEnvironment {
  region: Region;
  today: IsoDate;
  DatePicker: DatePicker;
}

const UiContext = createContext<UiEnvironment | null>(null);

export function UiProvider({
  region,
  today,
  DatePicker,
  children,
}: UiEnvironment & { children: ReactNode }): ReactNode {
  const environment = useMemo(() => ({ region, today, DatePicker }), [region, today, DatePicker]);
  return (
    <UiContext value={environment}>
      <QuestionProvider>{children}</QuestionProvider>
    </UiContext>
  );
}

export function useUiEnvironment(): UiEnvironment {
  const environment = use(UiContext);
  if (environment === null) throw new Error('useUiEnvironment requires a UiProvider');
  return environment;
}

export function useRegion(): Region {
  return useUiEnvironment().region;
}

export function useFormatMoney(): (amount: MinorUnits, currency: Currency) => string {
  const region = useRegion();
  return useCallback((amount, currency) => formatMoney(amount, currency, region), [region]);
}
