import { LIMITS } from '@wingline/contracts';
import { Chip, layout, Row, RowGroup, Section, Text } from '@wingline/design';
import { useState } from 'react';
import { View } from 'react-native';

import { Screen } from '../components/frame/Screen';
import { Sheet } from '../components/frame/Sheet';
import { languageName, LANGUAGES } from '../sessions';
import { saveSettings } from '../settings';
import { useServices, useStored } from '../state';

export function LanguagesScreen() {
  const services = useServices();
  const { language, spokenLanguages: spoken } = useStored(state => state.settings);
  const [choosing, setChoosing] = useState<'My language' | 'Add a language' | null>(null);
  const nameOf = (tag: string | null) =>
    tag ? languageName(tag) : `${languageName(services.device.language())}, as the phone`;
  const setSpoken = (spokenLanguages: string[]) => void saveSettings(services, { spokenLanguages });
  const listed = [language ?? services.device.language(), ...spoken].map(languageName);
  const unlisted = LANGUAGES.filter(tag => !listed.includes(languageName(tag)));
  const isOwn = choosing === 'My language';

  return (
    <Screen title="Languages">
      <RowGroup>
        <Row
          icon="language-outline"
          label="My language"
          detail={nameOf(language)}
          onPress={() => setChoosing('My language')}
        />
      </RowGroup>
      <Text color="muted">
        Advice, questions and hints are written in it. Replies are always in the chat's own
        language.
      </Text>
      <Section title="I also speak">
        <View style={layout.wrap}>
          {spoken.map(tag => (
            <Chip
              key={tag}
              selected
              label={`Remove ${nameOf(tag)}`}
              title={nameOf(tag)}
              trailingIcon="close"
              onPress={() => setSpoken(spoken.filter(kept => kept !== tag))}
            />
          ))}
          {spoken.length < LIMITS.spokenLanguages && (
            <Chip icon="add" label="Add a language" onPress={() => setChoosing('Add a language')} />
          )}
        </View>
        <Text color="muted">
          In any other language, the meaning shows under their last message and under each reply.
        </Text>
      </Section>
      {choosing && (
        <Sheet title={choosing} onClosed={() => setChoosing(null)}>
          {close => (
            <View style={layout.wrap}>
              {(isOwn ? [null, ...LANGUAGES] : unlisted).map(tag => (
                <Chip
                  key={tag}
                  label={nameOf(tag)}
                  selected={tag === language}
                  onPress={() => {
                    if (isOwn) void saveSettings(services, { language: tag });
                    else if (tag) setSpoken([...spoken, tag]);
                    close();
                  }}
                />
              ))}
            </View>
          )}
        </Sheet>
      )}
    </Screen>
  );
}
