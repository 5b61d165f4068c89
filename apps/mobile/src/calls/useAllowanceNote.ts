import { differenceInHours } from 'date-fns/differenceInHours';
import { useStore } from 'zustand';

import { countOf } from '../sessions';
import { useNow, useServices } from '../state';

const RUNNING_LOW = 5;

/** Says how many generations are left, once few are. */
export function useAllowanceNote(): string | null {
  const now = useNow();
  const allowance = useStore(useServices().connection, state => state.allowance);
  if (!allowance || allowance.remaining > RUNNING_LOW) return null;
  if (differenceInHours(now, allowance.at) >= 1) return null;
  return `${countOf(allowance.remaining, 'generation')} left this hour`;
}
