import { Appear, Button, layout, Panel, size, space, Text, useColors } from '@wingline/design';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../state';
import { useTapShield } from './useTapShield';

export function DialogHost() {
  const question = useStore(useServices().feedback.state, state => state.question);
  const colors = useColors();
  const shield = useTapShield(question);
  if (!question) return shield;

  const { title, detail, answers, decline = 'Cancel', settle } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => settle(null)}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />
      <ScrollView contentContainerStyle={styles.centre}>
        <Appear style={styles.dialog}>
          <Panel style={styles.panel}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {!!detail && <Text color="muted">{detail}</Text>}
            <View style={styles.answers}>
              {answers.map((answer, index) => (
                <Button
                  key={answer}
                  label={answer}
                  look={index === 0 && !question.harmless ? 'danger' : 'soft'}
                  onPress={() => settle(answer)}
                />
              ))}
              <Button label={decline} look="secondary" onPress={() => settle(null)} />
            </View>
          </Panel>
        </Appear>
      </ScrollView>
      {shield}
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  dialog: { width: '100%', maxWidth: size.dialog },
  panel: { padding: space.gutter },
  answers: { ...layout.tight, paddingTop: space.sm },
});
