import type { Caution, Coach, CoachTip } from '@wingline/contracts';
import { Banner, Button, Icon, layout, space, Text, type BannerProps } from '@wingline/design';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../routes';
import { findArticle } from '../tips';

function TipLink({ articleId }: { articleId: string }) {
  const navigation = useAppNavigation();
  const article = findArticle(articleId);
  return (
    article && (
      <Button
        look="link"
        label={`Read: ${article.title}`}
        onPress={() => navigation.navigate('TipArticle', { articleId })}
        style={styles.link}
      />
    )
  );
}

export function CoachNote({ coach }: { coach: Coach }) {
  return (
    <View role="note" aria-label="Coach's note" style={styles.note}>
      <Icon name="bulb-outline" color="accent" size="sm" />
      <View style={[layout.fill, layout.tight]}>
        <Text variant="detail" color="muted">
          {coach.note}
        </Text>
        {/* The scam warning above the cards already links there. */}
        {coach.tipId !== CAUTIONS.scam.tipId && <TipLink articleId={coach.tipId} />}
      </View>
    </View>
  );
}

const CAUTIONS: Record<Caution, BannerProps & { tipId?: CoachTip }> = {
  scam: {
    look: 'danger',
    title: 'This could be a scam',
    detail:
      "Never send money, gift cards, crypto or a verification code to someone you haven't met.",
    tipId: 'spotting-scams',
  },
  controlling: { look: 'warning', title: 'This looks controlling' },
  crude: {
    look: 'warning',
    title: 'That message crossed a line',
    detail: "These replies set a boundary. You don't owe an answer, and it's fine to unmatch.",
  },
  declined: {
    look: 'info',
    title: 'It sounds like a no',
    detail: 'These replies close the chat with grace.',
  },
};

export function CautionBanner({ caution }: { caution: Caution }) {
  const { tipId, ...banner } = CAUTIONS[caution];
  return <Banner {...banner}>{tipId && <TipLink articleId={tipId} />}</Banner>;
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xs },
  link: { alignSelf: 'flex-start', marginVertical: -space.md },
});
