import { differenceInHours } from 'date-fns/differenceInHours';
import { useStore } from 'zustand';

import { useServices } from '../state';
import { countOf } from '../sessions/labels';

const RUNNING_LOW = 5;

/** Says how many generations are left, once few are. */
export function useAllowanceNote(): string | null {
  const { connection, now } = useServices();
  const allowance = useStore(connection, state => state.allowance);
  if (!allowance || allowance.remaining > RUNNING_LOW) return null;
  if (differenceInHours(now(), allowance.at) >= 1) return null;
  return `${countOf(allowance.remaining, 'generation')} left this hour`;
}
