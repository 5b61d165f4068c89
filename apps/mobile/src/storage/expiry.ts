import { millisecondsInDay } from 'date-fns/constants';

import type { Session, Settings } from './records';

export function isExpired(session: Session, { autoDeleteDays }: Settings, now: Date): boolean {
  return (
    autoDeleteDays !== null &&
    now.getTime() - Date.parse(session.updatedAt) >= autoDeleteDays * millisecondsInDay &&
    !session.suggestions.some(suggestion => suggestion.favourite)
  );
}
