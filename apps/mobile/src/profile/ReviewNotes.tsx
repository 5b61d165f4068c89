import { foldText } from '@wingline/contracts';
import { Button, Callout, layout, Text } from '@wingline/design';
import { View } from 'react-native';

import { addToAboutMe } from '../settings';
import { useServices, useStored } from '../state';
import type { Profile } from '../storage';
import { changeProfile } from './reviewing';

/** What a review says beyond the entries: the photos, and what it could add to About me. */
export function ReviewNotes({ profile: { app, entries, review } }: { profile: Profile }) {
  const services = useServices();
  const known = foldText(useStored(state => state.settings.aboutMe));
  if (!review) return null;

  const facts = review.facts.filter(fact => !known.includes(foldText(fact)));
  const decline = () =>
    void changeProfile(services, app, () => ({ review: { ...review, facts: [] } }));
  return (
    <>
      {review.photoNotes.length > 0 && (
        <Callout color="line" icon="images-outline" title="Your photos">
          {review.photoNotes.map(note => (
            <Text key={note} color="muted">
              {note}
            </Text>
          ))}
        </Callout>
      )}
      <Text variant="detail" color="muted">
        {review.wordsOnly && 'Only the words were read, not your photos. '}
        {entries[0]
          ? 'Tap an entry to correct or copy it.'
          : 'Add a bio or an answer to get rewrites.'}
      </Text>
      {facts.length > 0 && (
        <Callout
          color="line"
          icon="person-outline"
          title="Add these to About me?"
          detail={`${facts.join(' · ')}. Replies could then draw on them.`}
        >
          <View style={layout.wrap}>
            <Button
              look="soft"
              label="Add them"
              onPress={() => void addToAboutMe(services, facts)}
              style={layout.share}
            />
            <Button look="secondary" label="No thanks" onPress={decline} style={layout.share} />
          </View>
        </Callout>
      )}
    </>
  );
}
