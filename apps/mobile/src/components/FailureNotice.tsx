import { Banner, Button, EmptyState } from '@wingline/design';
import type { ReactNode } from 'react';

import { wordFailure, useWait, type Call } from '../calls';
import { useOnline } from '../state';

interface FailureNoticeProps<Ask> {
  call: Call<Ask>;
  onRetry: (ask: Ask) => unknown;
  /** There is nothing else to show, so the notice fills the screen. */
  alone?: boolean;
  /** Other things that the user can do. */
  children?: ReactNode;
}

export function FailureNotice<Ask>({ call, onRetry, alone, children }: FailureNoticeProps<Ask>) {
  const online = useOnline();
  const wait = useWait(call);
  if (call.status !== 'failed') return null;

  const { title, detail, retries } = wordFailure(call.failure, wait);
  // A countdown is announced once, not every second.
  const spoken = wordFailure(call.failure, call.failure.details.retryAfter ?? 0).title;
  const actions = (retries || children) && (
    <>
      {retries && (
        <Button
          label="Retry"
          icon="refresh"
          disabled={wait > 0 || !online}
          onPress={() => onRetry(call.ask)}
        />
      )}
      {children}
    </>
  );
  const words = { title, detail, spoken, children: actions };
  if (!alone) return <Banner look="danger" {...words} />;
  return <EmptyState alert icon={wait ? 'hourglass-outline' : 'alert-circle-outline'} {...words} />;
}
