import { LIMITS, SCENES } from '@wingline/contracts';
import { RowGroup, Text } from '@wingline/design';

import { Avatar } from '../components/Avatar';
import { Screen } from '../components/frame/Screen';
import { ListRow } from '../components/ListRow';
import { turnsTaken } from '../practice/practise';
import { SCENE_SETUPS } from '../practice/scenes';
import type { ScreenProps } from '../routes';
import { useStored } from '../state';

export function ScenesScreen({ navigation }: ScreenProps<'Scenes'>) {
  const practices = useStored(state => state.practices);
  return (
    <Screen title="Practice">
      <Text color="muted">Try a hard moment on an AI first, with a hint after each message.</Text>
      <RowGroup>
        {SCENES.map(scene => {
          const { title, aim, partner } = SCENE_SETUPS[scene];
          const practice = practices[scene];
          return (
            <ListRow
              key={scene}
              leading={<Avatar name={partner} />}
              title={title}
              detail={aim}
              when={
                practice &&
                (practice.feedback ? 'Done' : `${turnsTaken(practice)} of ${LIMITS.practiceTurns}`)
              }
              onPress={() => navigation.navigate('Practice', { scene })}
            />
          );
        })}
      </RowGroup>
    </Screen>
  );
}
