import { Banner, Text, useAnnouncement } from '@wingline/design';

import { useAllowanceNote } from '../../calls';
import { useOnline } from '../../state';

/** What stands between the user and generating, shown right above the button. */
export function FooterNotes({ problem }: { problem?: string | null }) {
  const online = useOnline();
  const allowance = useAllowanceNote();
  const note = problem ?? allowance;
  useAnnouncement(note ?? undefined);
  if (!online) return <Banner look="warning" icon="cloud-offline" title="You're offline" />;

  return (
    note && (
      <Text aria-live="polite" variant="meta" color={problem ? 'muted' : 'warning'} centered>
        {note}
      </Text>
    )
  );
}
