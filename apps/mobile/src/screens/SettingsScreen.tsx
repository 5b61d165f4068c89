import { Row, RowGroup, Section, SegmentedControl, Text } from '@wingline/design';

import { TonePicker } from '../components/form/TonePicker';
import { Screen } from '../components/frame/Screen';
import { AboutMeRow } from '../settings/AboutMeRow';
import { PrivacySettings } from '../settings/PrivacySettings';
import { capitalise, languageName } from '../sessions';
import type { ScreenProps } from '../routes';
import { AI_NOTICE, saveSettings } from '../settings';
import { useServices, useStored } from '../state';

const APPEARANCE_ICONS = {
  system: 'phone-portrait-outline',
  dark: 'moon-outline',
  light: 'sunny-outline',
} as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const services = useServices();
  const settings = useStored(state => state.settings);

  return (
    <Screen title="Settings">
      <RowGroup>
        <AboutMeRow />
        <Row
          icon="language-outline"
          label="Languages"
          value={languageName(settings.language ?? services.device.language())}
          onPress={() => navigation.navigate('Languages')}
        />
        <Row
          icon="flash-outline"
          label="Quick ways in"
          detail="Get replies straight from a chat"
          onPress={() => navigation.navigate('Shortcuts')}
        />
      </RowGroup>
      <Section title="Default tone">
        <TonePicker
          value={settings.defaultTone}
          onChange={defaultTone => void saveSettings(services, { defaultTone })}
        />
      </Section>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={['system', 'dark', 'light'] as const}
          titleOf={option => capitalise(option)}
          iconOf={option => APPEARANCE_ICONS[option]}
          value={settings.appearance}
          onChange={appearance => void saveSettings(services, { appearance })}
        />
      </Section>
      <PrivacySettings />
      <Section title="About">
        <RowGroup>
          <Row
            icon="shield-checkmark-outline"
            label="Privacy"
            detail="What is sent, to whom, and what is kept"
            onPress={() => navigation.navigate('Privacy')}
          />
          <Row
            icon="sparkles-outline"
            label="AI notice"
            detail={AI_NOTICE}
            onPress={() => navigation.navigate('AiNotice')}
          />
        </RowGroup>
      </Section>
      <Text variant="meta" color="muted" centered>
        {`Wingline version ${services.device.appVersion}`}
      </Text>
    </Screen>
  );
}
