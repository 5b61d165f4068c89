import { useEffect, useState } from 'react';
import { v4 as newId } from 'uuid';

import { createGenerateClient } from '../api';
import { Page } from '../components/frame/Screen';
import type { Device } from '../native';
import { TroubleScreen } from '../screens/TroubleScreen';
import { createServices, ServicesContext, withoutText, type Services } from '../state';
import { Shell } from './Shell';

export interface AppProps {
  device: Device;
  apiUrl: string;
  /** The AI provider that the notice names. */
  providerName: string;
}

/** Opens storage, then shows the app. */
export function Startup({ device, apiUrl, providerName }: AppProps) {
  const [services, setServices] = useState<Services | 'opening' | 'failed'>('opening');
  const opening = services === 'opening';

  useEffect(() => {
    if (!opening) return;
    const generate = createGenerateClient(apiUrl);
    createServices({ device, generate, providerName, newId, now: () => new Date() }).then(
      setServices,
      (error: unknown) => {
        device.reportError(withoutText(error));
        setServices('failed');
      }
    );
  }, [apiUrl, device, opening, providerName]);

  if (opening) return <Page>{null}</Page>;
  if (services === 'failed') {
    return (
      <TroubleScreen title="Couldn't open your history" onRetry={() => setServices('opening')} />
    );
  }
  return (
    <ServicesContext value={services}>
      <Shell />
    </ServicesContext>
  );
}
