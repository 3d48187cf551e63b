import { archiveUnit, createUnit, unarchiveUnit, updateUnit } from '../store/commands/units';
import { listOpenLeases } from '../store/queries/tenancies';
import { findUnitDetail } from '../store/queries/unit-detail';
import { countUnitRecords, findUnit, isCurrencyLocked, listUnits } from '../store/queries/units';
import { createCommandHook } from './runtime/command-hook';
import { createLookupHook, createQueryHook } from './runtime/query-hook';

export const useUnit = createLookupHook(findUnit);
export const useIsCurrencyLocked = createQueryHook(
  (context, unitId: string | undefined) =>
    unitId !== undefined && isCurrencyLocked(context, unitId),
);
export const useUnits = createQueryHook(listUnits);
export const useUnitDetail = createQueryHook(findUnitDetail);
export const useUnitRecordCounts = createQueryHook(countUnitRecords);
export const useOpenLeases = createQueryHook(listOpenLeases);

export const useCreateUnit = createCommandHook(createUnit);
export const useUpdateUnit = createCommandHook(updateUnit);
export const useArchiveUnit = createCommandHook(archiveUnit);
export const useUnarchiveUnit = createCommandHook(unarchiveUnit);
