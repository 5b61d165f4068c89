import { useStore } from 'zustand';

import type { UnlockResult } from '../../src/native';
import type { SimulatedPhone } from '../standIns/simulatedPhone';
import { Select } from './Select';

const UNLOCKS: Record<UnlockResult, string> = {
  unlocked: 'Succeeds',
  cancelled: 'Is cancelled',
  failed: 'Fails',
  unavailable: 'No passcode set',
};
const LANGUAGES = {
  '': 'As this browser',
  'en-GB': 'en-GB',
  'es-MX': 'es-MX',
  'de-DE': 'de-DE',
  'ja-JP': 'ja-JP',
  'ar-EG': 'ar-EG',
};

export function PhoneControls({ phone }: { phone: SimulatedPhone }) {
  const state = useStore(phone);
  const checkbox = (label: string, name: 'photosDenied' | 'diskFull') => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={state[name]}
        onChange={event => phone.setState({ [name]: event.target.checked })}
      />
    </label>
  );

  return (
    <>
      <h2>Simulated phone</h2>
      <Select
        label="Unlocking"
        options={UNLOCKS}
        value={state.unlockResult}
        onChange={result => phone.setState({ unlockResult: result as UnlockResult })}
      />
      <Select
        label="Phone language"
        options={LANGUAGES}
        value={state.language}
        onChange={language => phone.setState({ language })}
      />
      {checkbox('Photo access denied', 'photosDenied')}
      {checkbox('Disk full', 'diskFull')}
      {state.sharedOut !== null && (
        <>
          <h2>Share sheet</h2>
          <pre data-testid="share-sheet">{state.sharedOut}</pre>
        </>
      )}
      {state.log.length > 0 && (
        <>
          <h2>Device log</h2>
          <pre data-testid="device-log">
            {state.log.map(error => error.stack || String(error)).join('\n\n')}
          </pre>
        </>
      )}
    </>
  );
}
