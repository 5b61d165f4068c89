import { LIMITS } from '@wingline/contracts';
import { Button, Chip, layout, Section, Text } from '@wingline/design';
import { useState } from 'react';
import { View } from 'react-native';

import { TextEditor } from '../components/form/TextEditor';
import { Sheet } from '../components/frame/Sheet';
import { useServices } from '../state';
import { editFacts, factsOf, type Match } from '../storage';
import { changeMatch } from './filing';

export function Facts({ match, onEditDetails }: { match: Match; onEditDetails: () => void }) {
  const services = useServices();
  const [editing, setEditing] = useState<{ fact: string | null } | null>(null);
  const facts = factsOf(match);
  const replace = (from: string | null, to: string | null) =>
    changeMatch(services, match.id, latest => ({ facts: editFacts(latest.facts, from, to) }));

  return (
    <Section
      title="What you know"
      action={<Button look="link" label="Edit details" title="Edit" onPress={onEditDetails} />}
    >
      {!!match.notes && <Text selectable>{match.notes}</Text>}
      <View style={layout.wrap}>
        {facts.map(fact => (
          <Chip
            key={fact}
            label={fact}
            accessibilityHint="Change or remove"
            onPress={() => setEditing({ fact })}
          />
        ))}
        <Chip
          label="Add a fact"
          title={facts[0] && 'Add'}
          icon="add"
          onPress={() => setEditing({ fact: null })}
        />
      </View>
      {editing && (
        <Sheet title={`About ${match.name}`} onClosed={() => setEditing(null)}>
          {close => (
            <>
              <TextEditor
                label="Fact"
                placeholder="Sister visiting Friday"
                initial={editing.fact ?? ''}
                max={LIMITS.factChars}
                onSave={text => replace(editing.fact, text)}
              />
              {editing.fact !== null && (
                <Button
                  look="quiet"
                  icon="trash-outline"
                  label="Forget this"
                  onPress={() => void replace(editing.fact, null).then(close)}
                />
              )}
            </>
          )}
        </Sheet>
      )}
    </Section>
  );
}
