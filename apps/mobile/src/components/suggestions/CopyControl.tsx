import { BLANK } from '@wingline/contracts';
import { Button, duration } from '@wingline/design';
import { useEffect, useState } from 'react';

import { useServices, type Services } from '../../state';

export function copyLine({ device, feedback }: Services, text: string): void {
  device.copyText(text);
  device.hapticTap();
  feedback.toast('Copied to clipboard');
}

interface CopyControlProps {
  text: string;
  /** It belongs to the first choice. */
  prominent?: boolean;
  onCopied?: () => void;
}

export function CopyControl({ text, prominent, onCopied }: CopyControlProps) {
  const services = useServices();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const copied = copiedText === text;

  useEffect(() => {
    if (copiedText === null) return;
    const timer = setTimeout(() => setCopiedText(null), duration.toast);
    return () => clearTimeout(timer);
  }, [copiedText]);

  if (text.includes(BLANK)) {
    return (
      <Button
        disabled
        look="secondary"
        label="Fill in the blank to copy"
        title="Fill in"
        icon="create-outline"
      />
    );
  }
  return (
    <Button
      label={copied ? 'Copied' : 'Copy'}
      title="Copy"
      icon={copied ? 'checkmark' : 'copy-outline'}
      look={copied || prominent ? 'primary' : 'soft'}
      onPress={() => {
        copyLine(services, text);
        setCopiedText(text);
        onCopied?.();
      }}
    />
  );
}
