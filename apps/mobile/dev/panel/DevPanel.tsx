import './panel.css';

import type { SimulatedPhone } from '../standIns/simulatedPhone';
import { PhoneControls } from './PhoneControls';
import { Samples } from './Samples';
import { Select } from './Select';
import { useStandInServer } from './useStandInServer';

const BEHAVIOURS = {
  suggestions: 'Suggestions',
  'no-chat': 'No chat in the image',
  refusal: 'Refusal',
  'rate-limit': '429, retry after 40 s',
};
const DELAYS = { 0: 'None', 3000: '3 s', 35000: '35 s (times out)' };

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
        <Samples phone={phone} />
        <PhoneControls phone={phone} />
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
