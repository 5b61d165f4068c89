import type { Kind } from '@wingline/contracts';
import {
  Icon,
  IconTile,
  layout,
  radius,
  space,
  Text,
  Touchable,
  type IconName,
} from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { kindLabel, linesOf, toneLabel } from '../sessions';
import { hasFavourite } from './index';
import { useMatch } from '../matches';
import type { Session } from '../storage';

export const KIND_ICONS: Record<Kind, IconName> = {
  reply: 'chatbubbles-outline',
  opener: 'flash-outline',
  bio: 'person-outline',
};

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

function bestLine(session: Session) {
  const chosen = session.suggestions.findLast(line => line.sent || line.favourite);
  return chosen ?? linesOf(session, session.batches.at(-1)?.number)[0];
}

interface SessionRowProps {
  session: Session;
  when: string;
  showsLine?: boolean;
  onPress: () => void;
  /** Offered to screen readers, which can't swipe a row. */
  onDelete?: () => void;
}

export function SessionRow({ session, when, showsLine, onPress, onDelete }: SessionRowProps) {
  const match = useMatch(session.matchId);
  const starred = hasFavourite(session);
  const facts = [match?.name, kindLabel(session), toneLabel(session.tone), when].filter(Boolean);
  return (
    <Touchable
      testID="session-row"
      label={[session.title, ...facts, ...(starred ? ['has a favourite'] : [])].join(', ')}
      accessibilityActions={onDelete && DELETE_ACTION}
      onAccessibilityAction={onDelete}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile name={KIND_ICONS[session.kind]} />
      <View style={layout.fill}>
        <Text variant="strong" numberOfLines={1}>
          {session.title}
        </Text>
        {showsLine && (
          <Text variant="detail" color="muted" numberOfLines={1} style={styles.line}>
            {bestLine(session)?.text}
          </Text>
        )}
        <Text variant="meta" color="muted">
          {facts.join(' · ')}
        </Text>
      </View>
      {starred && <Icon name="star" color="favourite" size="sm" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: space.md, padding: space.md, borderRadius: radius.panel },
  line: { paddingBottom: space.xs },
});
