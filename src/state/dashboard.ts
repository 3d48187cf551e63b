import { listArrears } from '../store/queries/arrears';
import { getDashboard } from '../store/queries/dashboard';
import { createQueryHook } from './runtime/query-hook';

export const useDashboard = createQueryHook(getDashboard);
export const useArrears = createQueryHook(listArrears);
