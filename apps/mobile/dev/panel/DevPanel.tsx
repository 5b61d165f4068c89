import './panel.css';

import { useStore } from 'zustand';

import type { UnlockResult } from '../../src/native';
import chat from '../samples/chat.png';
import landscape from '../samples/landscape.png';
import profile from '../samples/profile.png';
import type { SimulatedPhone } from '../standIns/simulatedPhone';
import { useStandInServer } from './useStandInServer';

const BEHAVIOURS = {
  suggestions: 'Suggestions',
  'no-chat': 'No chat in the image',
  refusal: 'Refusal',
  'rate-limit': '429, retry after 40 s',
};
const DELAYS = { 0: 'None', 3000: '3 s', 35000: '35 s (times out)' };
const UNLOCKS = { unlocked: 'Succeeds', denied: 'Fails', unavailable: 'No passcode set' };
const SAMPLE_TEXT = `[09/03, 18:02] Noor: ok the sourdough photo sold me
[09/03, 18:04] Jules: his name is Gerald
[09/03, 18:05] Noor: does Gerald have weekend plans?`;

interface SelectProps {
  label: string;
  options: Record<string, string>;
  value: string | number;
  onChange: (value: string) => void;
}

function Select({ label, options, value, onChange }: SelectProps) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(options).map(([option, title]) => (
          <option key={option} value={option}>
            {title}
          </option>
        ))}
      </select>
    </label>
  );
}

function PhoneSwitches({ phone }: { phone: SimulatedPhone }) {
  const conditions = useStore(phone);
  const share = (text: string | null, ...imageUris: string[]) =>
    phone.setState({ shared: { text, imageUris } });
  const checkbox = (label: string, name: 'photosDenied' | 'diskFull') => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={conditions[name]}
        onChange={event => phone.setState({ [name]: event.target.checked })}
      />
    </label>
  );

  return (
    <>
      <h2>Samples</h2>
      <div className="samples">
        <button onClick={() => share(null, chat)}>Share a chat screenshot</button>
        <button onClick={() => share(null, landscape)}>Share a landscape</button>
        <button onClick={() => share(SAMPLE_TEXT)}>Share copied text</button>
        <a href={profile} download="profile.png">
          Download a profile
        </a>
      </div>
      <h2>Simulated phone</h2>
      <Select
        label="Unlocking"
        options={UNLOCKS}
        value={conditions.unlockResult}
        onChange={result => phone.setState({ unlockResult: result as UnlockResult })}
      />
      {checkbox('Photo access denied', 'photosDenied')}
      {checkbox('Disk full', 'diskFull')}
    </>
  );
}

export function DevPanel({ phone }: { phone: SimulatedPhone }) {
  const { server, change } = useStandInServer();
  return (
    <>
      {server?.model === null && <p className="badge">Canned replies</p>}
      {server?.model && server.database === 'stand-in' && <p className="badge">Stand-in limiter</p>}
      <div className="panel">
        <h1>Wingline preview</h1>
        {server ? (
          <>
            <dl>
              <dt>Model</dt>
              <dd>{server.model ?? <mark>Stand-in: canned lines</mark>}</dd>
              <dt>Rate limit</dt>
              <dd>
                {server.database === 'postgres' ? 'PostgreSQL' : <mark>Stand-in: in memory</mark>}
              </dd>
              <dt>Screenshot reader</dt>
              <dd>{server.reader === 'ocr' ? 'OCR on the server' : 'The model'}</dd>
              <dt>Pickers, files, lock</dt>
              <dd>
                <mark>Stand-in: this browser</mark>
              </dd>
            </dl>
            <h2>Server switches</h2>
            <Select
              label="Answer"
              options={BEHAVIOURS}
              value={server.behaviour}
              onChange={behaviour => change({ behaviour })}
            />
            <Select
              label="Delay"
              options={DELAYS}
              value={server.delayMs}
              onChange={delay => change({ delayMs: Number(delay) })}
            />
          </>
        ) : (
          <p>Waiting for the dev API…</p>
        )}
        <PhoneSwitches phone={phone} />
        <h2>Connect a model</h2>
        <p>
          Put any OpenAI-compatible server in <code>.env</code> and restart. See{' '}
          <code>docs/MODELS.md</code>.
        </p>
        <pre>{'MODEL_BASE_URL=http://127.0.0.1:8080/v1\nMODEL_NAME=your-model'}</pre>
      </div>
    </>
  );
}
