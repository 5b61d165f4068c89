import { LIMITS } from '@wingline/contracts';
import { Chip, IconButton, layout, TextField } from '@wingline/design';
import { View } from 'react-native';

import { useDraft, type DraftForm } from '../forms';
import { useServices } from '../state';
import { addInterests, interestIdeas, interestProblem, typeInterests } from './interests';

export function InterestsField({ form }: { form: DraftForm }) {
  const { feedback } = useServices();
  const { update } = form;
  const interests = useDraft(form, draft => draft.interests);
  const pendingText = useDraft(form, draft => draft.pendingText);

  function type(text: string) {
    // More than a whole chat went into the wrong field, and would stall the screen.
    if (text.length > LIMITS.chatChars) feedback.warn('That is too long for a list of interests.');
    else update(draft => typeInterests(draft, text));
  }

  return (
    <View style={layout.tight}>
      {/* Multiline, so that a pasted list keeps its line breaks and Return adds an interest. */}
      <TextField
        multiline
        label="Interests"
        placeholder="Type one, or paste a list"
        autoCapitalize="none"
        counter={`${interests.length}/${LIMITS.interests}`}
        error={interestProblem({ interests, pendingText }) ?? undefined}
        value={pendingText}
        onChangeText={type}
        trailing={
          <IconButton
            label="Add interest"
            icon="add-circle"
            color="accent"
            disabled={!pendingText.trim()}
            onPress={() => update(addInterests(interests, pendingText))}
          />
        }
      />
      <View style={layout.wrap}>
        {interests.map(interest => (
          <Chip
            key={interest}
            selected
            label={`Remove ${interest}`}
            title={interest}
            trailingIcon="close"
            onPress={() => update({ interests: interests.filter(kept => kept !== interest) })}
          />
        ))}
        {interestIdeas(interests).map(idea => (
          <Chip
            key={idea}
            label={`Add ${idea}`}
            title={idea}
            icon="add"
            onPress={() => update({ interests: addInterests(interests, idea).interests })}
          />
        ))}
      </View>
    </View>
  );
}
