import { useCallback, useMemo } from 'react';

import { getTaxStartYear, getTaxYear, type TaxYear } from '../ledger/dates/tax-year';
import { listTaxYearsWithData } from '../store/queries/tax-years';
import { useFocusedState } from './runtime/focused-state';
import { createQueryHook } from './runtime/query-hook';
import { type Runtime, useRuntime } from './runtime/runtime';

export const useTaxYearsWithData = createQueryHook(listTaxYearsWithData);
export const useTaxYearsIfNeeded = createQueryHook((context, isNeeded: boolean) =>
  isNeeded ? listTaxYearsWithData(context) : [],
);

/** The year that the Dashboard and Unit Detail share. */
export function useSelectedTaxYear(): TaxYear {
  const { today, settings } = useFocusedState('revision');
  const startYear = useFocusedState('selectedStartYear') ?? getTaxStartYear(today, settings);
  const { taxYearStartMonth, taxYearStartDay } = settings;
  return useMemo(
    () => getTaxYear(startYear, { taxYearStartMonth, taxYearStartDay }),
    [startYear, taxYearStartMonth, taxYearStartDay],
  );
}

export function useSelectTaxYear(): (startYear: number) => void {
  const runtime = useRuntime();
  return useCallback((startYear) => selectTaxYear(runtime, startYear), [runtime]);
}

function selectTaxYear({ state }: Runtime, startYear: number): void {
  state.selectedStartYear = startYear;
}
