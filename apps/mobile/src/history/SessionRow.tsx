import type { Kind } from '@wingline/contracts';
import { Icon, IconTile, type IconName } from '@wingline/design';

import { Avatar } from '../components/Avatar';
import { DETAIL_CHARS, ListRow } from '../components/ListRow';
import { kindLabel } from '../sessions';
import { useStored } from '../state';
import type { Session } from '../storage';
import { rowDetail } from './rowText';
import { hasFavourite } from './search';

export const KIND_ICONS: Record<Kind, IconName> = {
  reply: 'chatbubbles-outline',
  opener: 'flash-outline',
  bio: 'person-outline',
};

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

interface SessionRowProps {
  session: Session;
  when: string;
  query?: string;
  onPress: () => void;
  /** Offered to screen readers, which can't swipe a row. */
  onDelete?: () => void;
}

export function SessionRow({ session, when, query = '', onPress, onDelete }: SessionRowProps) {
  const name = useStored(state => state.matches.find(({ id }) => id === session.matchId)?.name);
  const starred = hasFavourite(session);
  return (
    <ListRow
      testID="session-row"
      leading={name ? <Avatar name={name} /> : <IconTile name={KIND_ICONS[session.kind]} />}
      title={name ?? session.theirName ?? kindLabel(session)}
      detail={rowDetail(session, query, DETAIL_CHARS)}
      when={when}
      trailing={starred && <Icon name="star" color="favourite" size="xs" />}
      state={starred ? 'has a favourite' : undefined}
      accessibilityActions={onDelete && DELETE_ACTION}
      onAccessibilityAction={onDelete}
      onPress={onPress}
    />
  );
}
