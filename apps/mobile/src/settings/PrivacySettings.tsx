import { ChipGroup, Row, RowGroup, Section, SwitchRow, Text } from '@wingline/design';
import { useState } from 'react';

import { useServices, useStored } from '../state';
import { confirmClearAll, exportHistory, importHistory } from './historyData';
import {
  AUTO_DELETE_CHOICES,
  AUTO_DELETE_NOTE,
  autoDeleteLabel,
  setAppLock,
  setAutoDelete,
  setKeepScreenshots,
} from './preferences';

/** What is kept on the phone, for how long, and who can see it. */
export function PrivacySettings() {
  const services = useServices();
  const settings = useStored(state => state.settings);
  const [transfer, setTransfer] = useState<'export' | 'import' | null>(null);
  const [percent, setPercent] = useState(0);

  function start(direction: 'export' | 'import') {
    setTransfer(direction);
    setPercent(0);
    const run = direction === 'export' ? exportHistory : importHistory;
    void run(services, share => setPercent(Math.floor(share * 20) * 5)).then(() =>
      setTransfer(null)
    );
  }

  return (
    <>
      <Section title="On this phone">
        <RowGroup>
          <SwitchRow
            icon="image-outline"
            label="Keep screenshots in history"
            detail="When off, only the text that was read is saved"
            on={settings.keepScreenshots}
            onChange={on => void setKeepScreenshots(services, on)}
          />
          <SwitchRow
            icon="lock-closed-outline"
            label="App lock"
            detail="Ask for your face, fingerprint or passcode"
            on={settings.appLock}
            onChange={on => void setAppLock(services, on)}
          />
        </RowGroup>
      </Section>
      <Section title="Auto-delete after">
        <ChipGroup
          label="Auto-delete after"
          options={AUTO_DELETE_CHOICES}
          titleOf={autoDeleteLabel}
          value={settings.autoDeleteDays}
          onChange={days => void setAutoDelete(services, days)}
        />
        <Text variant="detail" color="muted">
          {AUTO_DELETE_NOTE}
        </Text>
      </Section>
      <Section title="Your history">
        <RowGroup>
          <Row
            icon="share-outline"
            label="Export history"
            detail={
              transfer === 'export'
                ? `Exporting… ${percent}%`
                : 'Chats, matches, drafts and preferences'
            }
            disabled={transfer !== null}
            onPress={() => start('export')}
          />
          <Row
            icon="download-outline"
            label="Import history"
            detail={
              transfer === 'import' ? `Importing… ${percent}%` : 'Merges with what is already here'
            }
            disabled={transfer !== null}
            onPress={() => start('import')}
          />
          <Row
            destructive
            icon="trash-outline"
            label="Clear all history"
            trailing={null}
            onPress={() => void confirmClearAll(services)}
          />
        </RowGroup>
      </Section>
    </>
  );
}
