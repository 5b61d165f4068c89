import { Button, duration } from '@wingline/design';
import { useEffect, useState } from 'react';

import { useServices, type Services } from '../../state';

export function copyLine({ device, feedback }: Services, text: string): void {
  device.copyText(text);
  device.hapticTap();
  feedback.toast('Copied to clipboard');
}

export function CopyButton({ text }: { text: string }) {
  const services = useServices();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const copied = copiedText === text;

  useEffect(() => {
    if (copiedText === null) return;
    const timer = setTimeout(() => setCopiedText(null), duration.toast);
    return () => clearTimeout(timer);
  }, [copiedText]);

  return (
    <Button
      label={copied ? 'Copied' : 'Copy'}
      icon={copied ? 'checkmark' : 'copy-outline'}
      look={copied ? 'primary' : 'soft'}
      onPress={() => {
        copyLine(services, text);
        setCopiedText(text);
      }}
    />
  );
}
