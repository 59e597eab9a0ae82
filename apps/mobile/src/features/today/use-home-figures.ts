import { getHomeFigures } from '@pos/database';
import { useDatabaseQuery, useToday } from '../../data';

export function useHomeFigures() {
  const today = useToday();
  return useDatabaseQuery(['reports', 'home', today], (executor) => getHomeFigures(executor, today), {
    keepsPreviousData: true,
  });
}
