import { Button, EmptyState } from '@wingline/design';

import { Page } from '../components/frame/Screen';

export function TroubleScreen({ title, onRetry }: { title: string; onRetry: () => void }) {
  return (
    <Page>
      <EmptyState
        alert
        icon="alert-circle-outline"
        title={title}
        detail="Nothing you saved has been changed."
      >
        <Button large label="Try again" onPress={onRetry} />
      </EmptyState>
    </Page>
  );
}
