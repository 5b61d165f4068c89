import { Button, layout, Panel, space, Text, Touchable } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { useCall, useCanAsk } from '../calls';
import { FailureNotice } from '../components/FailureNotice';
import { copyLine } from '../components/suggestions/CopyControl';
import { useServices } from '../state';
import type { Profile } from '../storage';
import { isBio, lengthProblem, rewritten, undone, type Entry } from './entries';
import { changeEntry, writeTwoMore } from './reviewing';

interface EntryCardProps {
  profile: Profile;
  entry: Entry;
  onEdit: () => void;
}

export function EntryCard({ profile, entry, onEdit }: EntryCardProps) {
  const services = useServices();
  const { call, start } = useCall<null>((_, send) => writeTwoMore(services, profile, entry, send));
  const canAsk = useCanAsk(call);
  const { prompt, text, advice, before } = entry;
  const name = prompt || (isBio(profile.app, prompt) ? 'Bio' : 'Answer');
  const problem = lengthProblem(profile.app, entry);
  const rewrites = advice?.rewrites ?? [];
  const verdict = advice && text && (advice.fault ?? (rewrites.length === 0 && 'Keep'));

  const replaceWith = (next: Entry) =>
    void changeEntry(services, profile.app, entry.id, () => next);

  const more = (
    <Button
      look="quiet"
      label={call.status === 'running' ? 'Writing…' : rewrites[0] ? 'Two more' : 'Try two rewrites'}
      disabled={!canAsk}
      onPress={() => void start(null)}
    />
  );

  return (
    <Panel role="article" aria-label={name} style={layout.tight}>
      <Touchable label={`Edit ${name}: ${text}`} onPress={onEdit} style={layout.tight}>
        <View style={styles.heading}>
          <Text variant="detail" color="muted" style={layout.shrink}>
            {name}
          </Text>
          {!!verdict && (
            <Text variant="label" color={advice.fault ? 'warning' : 'accent'}>
              {verdict}
            </Text>
          )}
        </View>
        {rewrites.length === 0 ? (
          <Text variant="suggestion">{text}</Text>
        ) : (
          <Text color="muted" style={!!text && styles.struck}>
            {text || 'Written from your answers'}
          </Text>
        )}
      </Touchable>
      {problem && (
        <Text variant="detail" color="danger">
          {problem}
        </Text>
      )}
      {!!advice?.reason && <Text color="muted">{advice.reason}</Text>}
      {rewrites.map((rewrite, at) => (
        <View key={rewrite} style={layout.tight}>
          <Text selectable variant="suggestion">
            {rewrite}
          </Text>
          <View style={styles.actions}>
            <Button
              look="soft"
              label="Use this"
              onPress={() => {
                copyLine(services, rewrite);
                replaceWith(rewritten(entry, rewrite));
              }}
            />
            {at === rewrites.length - 1 && more}
          </View>
        </View>
      ))}
      {!!advice?.fault && rewrites.length === 0 && <View style={styles.actions}>{more}</View>}
      {before && (
        <View style={styles.actions}>
          <Button
            look="link"
            icon="arrow-undo-outline"
            label="Undo"
            onPress={() => replaceWith(undone(entry))}
          />
        </View>
      )}
      <FailureNotice call={call} onRetry={start} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { ...layout.wrap, rowGap: 0, justifyContent: 'space-between' },
  struck: { textDecorationLine: 'line-through' },
  actions: { ...layout.wrap, columnGap: space.md },
});
