import { Icon, Row, RowGroup } from '@wingline/design';
import { Linking } from 'react-native';

import { useServices } from '../state';
import type { Helpline } from './article';

function HelplineRow({ helpline }: { helpline: Helpline }) {
  const { feedback } = useServices();
  const isPhone = 'phone' in helpline;
  const contact = isPhone ? helpline.phone : helpline.site;
  const url = isPhone ? `tel:${contact.replace(/\D/g, '')}` : `https://${contact}`;
  const warn = () => feedback.warn(`Couldn't open that here. Try ${contact} on another device.`);
  return (
    <Row
      label={helpline.name}
      detail={`${helpline.serves} · ${contact}`}
      trailing={<Icon name={isPhone ? 'call-outline' : 'open-outline'} color="accent" size="sm" />}
      onPress={() => void Linking.openURL(url).catch(warn)}
    />
  );
}

export function Helplines({ helplines }: { helplines: readonly Helpline[] }) {
  return (
    <RowGroup>
      {helplines.map(helpline => (
        <HelplineRow key={helpline.name} helpline={helpline} />
      ))}
    </RowGroup>
  );
}
