import './preview.css';

import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { DevPanel } from './panel/DevPanel';
import { createBrowserDevice } from './standIns/browserDevice';

const { device, phone } = createBrowserDevice();

function rootAt(id: string) {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no #${id}`);
  return createRoot(element);
}

const providerName = import.meta.env.WINGLINE_AI_PROVIDER || 'the AI model you connect';

// Vite passes /generate on to the dev API.
rootAt('app').render(<App device={device} apiUrl={location.origin} providerName={providerName} />);
rootAt('dev-panel').render(<DevPanel phone={phone} />);
