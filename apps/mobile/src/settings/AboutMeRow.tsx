import { LIMITS } from '@wingline/contracts';
import { Row, Text } from '@wingline/design';
import { useState } from 'react';

import { TextEditor } from '../components/form/TextEditor';
import { Sheet } from '../components/frame/Sheet';
import { DETAIL_CHARS } from '../components/ListRow';
import { excerpt } from '../sessions';
import { useServices, useStored } from '../state';
import { saveSettings } from './preferences';

export function AboutMeRow() {
  const services = useServices();
  const aboutMe = useStored(state => state.settings.aboutMe);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row
        icon="person-outline"
        label="About me"
        detail={excerpt(aboutMe, DETAIL_CHARS) || 'Real details for suggestions to draw on'}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <Sheet title="About me" onClosed={() => setEditing(false)}>
          <Text color="muted">
            A few true things give suggestions something to work with. They are sent with each
            request, except in a practice.
          </Text>
          <TextEditor
            multiline
            optional
            label="About you"
            placeholder="Nurse, weekend baker, scared of geese"
            initial={aboutMe}
            max={LIMITS.aboutMeChars}
            onSave={text => saveSettings(services, { aboutMe: text })}
          />
        </Sheet>
      )}
    </>
  );
}
