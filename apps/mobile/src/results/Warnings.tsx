import { CAUTION_TIPS, type Caution, type Check, type CheckCall } from '@wingline/contracts';
import {
  Button,
  Callout,
  layout,
  space,
  useAnnouncement,
  type CalloutProps,
} from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { TipLink } from '../tips/TipLink';

const CAUTIONS: Record<Caution, CalloutProps & { tip: string }> = {
  scam: {
    color: 'danger',
    title: 'This could be a scam',
    detail: "Never send money, gift cards, crypto or a code to someone you haven't met.",
    tip: 'Spotting scams',
  },
  controlling: {
    title: 'This looks controlling',
    detail: "You don't owe proof or an answer.",
    tip: 'What to do',
  },
  crude: {
    title: 'That message crossed a line',
    detail: "You don't owe an answer, and it's fine to unmatch.",
    tip: 'Setting boundaries',
  },
  declined: {
    color: 'accent',
    icon: 'hand-left-outline',
    title: 'It sounds like a no',
    detail: 'These replies close the chat with grace.',
    tip: 'Taking a no',
  },
};

interface WarningProps {
  caution: Caution;
  reason: string | null;
  onDismiss?: () => void;
  disabled?: boolean;
}

export function Warning({ caution, reason, onDismiss, disabled }: WarningProps) {
  const { tip, detail, ...look } = CAUTIONS[caution];
  useAnnouncement(look.title);
  return (
    <Callout color="warning" icon="warning-outline" {...look} detail={reason ?? detail}>
      <View style={styles.links}>
        <TipLink articleId={CAUTION_TIPS[caution]} title={tip} />
        {onDismiss && (
          <Button look="quiet" label="That's not it" disabled={disabled} onPress={onDismiss} />
        )}
      </View>
    </Callout>
  );
}

const CALLS: Record<CheckCall, CalloutProps> = {
  send: { title: 'Send it', icon: 'checkmark-circle-outline' },
  tweak: { title: 'Tweak it first', icon: 'create-outline', color: 'warning' },
  hold: { title: 'Hold off for now', icon: 'pause-circle-outline', color: 'danger' },
};

export function CheckResult({ check }: { check: Check }) {
  useAnnouncement(CALLS[check.call].title);
  return <Callout {...CALLS[check.call]} detail={check.reason} />;
}

const styles = StyleSheet.create({
  links: { ...layout.wrap, rowGap: 0, justifyContent: 'space-between', marginVertical: -space.sm },
});
