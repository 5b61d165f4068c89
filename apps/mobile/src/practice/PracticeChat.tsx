import { LIMITS } from '@wingline/contracts';
import {
  Callout,
  Icon,
  IconButton,
  layout,
  radius,
  space,
  Text,
  usePaints,
} from '@wingline/design';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Call } from '../calls';
import { MessageBubble } from '../components/chat/ChatBubbles';
import { useServices } from '../state';
import type { Practice } from '../storage';
import { TipLink } from '../tips/TipLink';
import { confirmStartOver, turnsTaken, type PracticeAsk } from './practise';
import { SCENE_SETUPS } from './scenes';

export function PracticeAim({ practice, busy }: { practice: Practice; busy: boolean }) {
  const services = useServices();
  return (
    <View style={[styles.aim, usePaints().fill.accentSoft]}>
      <Icon name="flag-outline" color="accent" size="sm" />
      <Text style={layout.fill}>{SCENE_SETUPS[practice.scene].aim}</Text>
      <Text color="muted">{`${turnsTaken(practice)} of ${LIMITS.practiceTurns}`}</Text>
      <IconButton
        label="Start over"
        icon="refresh"
        disabled={busy || practice.turns.length === 0}
        onPress={() => void confirmStartOver(services, practice.scene)}
        style={styles.restart}
      />
    </View>
  );
}

export function PracticeChat({ practice, call }: { practice: Practice; call: Call<PracticeAsk> }) {
  const { opening, profile, partner } = SCENE_SETUPS[practice.scene];
  const { feedback } = practice;
  const turns: Practice['turns'] = [...opening, ...practice.turns];
  if (call.status === 'running' && call.ask.text) {
    const reply = call.arrived.suggestions[0] ?? `${partner} is typing…`;
    // For a moment the turn is both stored and still in flight.
    if (turns.at(-1)?.text !== reply || turns.at(-2)?.text !== call.ask.text) {
      turns.push({ sender: 'me', text: call.ask.text }, { sender: 'them', text: reply });
    }
  }

  return (
    <>
      {profile && (
        <Callout color="line" icon="person-outline" title="Their profile" detail={profile} />
      )}
      {turns.map(({ hint, ...message }, at) => (
        <Fragment key={at}>
          <MessageBubble message={message} />
          {hint && (
            <View role="note" style={styles.hint}>
              <Icon
                name={hint.praise ? 'checkmark-circle-outline' : 'bulb-outline'}
                color="accent"
                size="sm"
              />
              <Text variant="detail" color="muted" style={layout.fill}>
                {hint.note}
              </Text>
            </View>
          )}
        </Fragment>
      ))}
      {feedback && (
        <>
          {!!feedback.worked && (
            <Callout icon="checkmark-circle-outline" title="What worked" detail={feedback.worked} />
          )}
          <Callout
            color="line"
            icon="bulb-outline"
            title="One thing to try"
            detail={feedback.tryNext}
          >
            <MessageBubble message={{ sender: 'me', text: feedback.example }} />
            <TipLink articleId={feedback.tipId} />
          </Callout>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  aim: {
    ...layout.row,
    paddingStart: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.row,
  },
  restart: { marginStart: -space.sm },
  hint: { flexDirection: 'row', gap: space.xs },
});
