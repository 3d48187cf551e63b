import { archiveUnit, createUnit, unarchiveUnit, updateUnit } from '../store/commands/units';
import { findUnitDetail } from '../store/queries/unit-detail';
import { listOpenLeases } from '../store/queries/tenancies';
import { countUnitRecords, findUnit, isCurrencyLocked, listUnits } from '../store/queries/units';
import { createCommandHook } from './command-hook';
import { createQueryHook } from './query-hook';

export const useUnit = createQueryHook((context, unitId: string | undefined) =>
  unitId === undefined ? undefined : findUnit(context, unitId),
);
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
