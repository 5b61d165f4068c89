import { useEffect, useState } from 'react';

const RETRY_MS = 1000;

interface StandInServer {
  /** The real model's name, or null while replies are canned. */
  model: string | null;
  database: 'postgres' | 'stand-in';
  reader: 'ocr' | 'model';
  behaviour: string;
  delayMs: number;
}

async function call(init?: RequestInit): Promise<StandInServer> {
  const response = await fetch('/stand-in', init);
  if (!response.ok) throw new Error(`The dev API answered ${response.status}`);
  return response.json();
}

export function useStandInServer() {
  const [server, setServer] = useState<StandInServer | null>(null);

  useEffect(() => {
    if (server) return;
    // The API may still be starting.
    const load = () => call().then(setServer, () => null);
    const timer = setInterval(load, RETRY_MS);
    void load();
    return () => clearInterval(timer);
  }, [server]);

  const change = (switches: Partial<StandInServer>) =>
    call({
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(switches),
    }).then(setServer, () => setServer(null));

  return { server, change };
}
