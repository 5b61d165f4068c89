import { Banner, Button, EmptyState } from '@wingline/design';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';

import type { GenerationFailure } from '../../api';
import { describeFailure } from '../../generation';
import { useAppNavigation } from '../../navigation/routes';
import { useOnline, useServices } from '../../state';

const TICK_MS = 250;

/** Goes by the clock, since timers stop while the app is in the background. */
function useCountdown(seconds: number): number {
  const { now } = useServices();
  const [left, setLeft] = useState(seconds);
  useEffect(() => {
    const start = now();
    const timer = setInterval(() => {
      const next = Math.max(0, seconds - differenceInSeconds(now(), start));
      setLeft(next);
      if (next === 0) clearInterval(timer);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [now, seconds]);
  return left;
}

const asClock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

interface FailureNoticeProps {
  failure: GenerationFailure;
  /** Earlier cards are still on screen, so the notice is a banner above them. */
  besideCards: boolean;
  onRetry: () => void;
}

export function FailureNotice({ failure, besideCards, onRetry }: FailureNoticeProps) {
  const navigation = useAppNavigation();
  const online = useOnline();
  const wait = useCountdown(failure.retryAfter);
  const { title, detail, retries } = describeFailure(failure);

  const retry = retries && (
    <Button
      label={wait ? `Retry in ${asClock(wait)}` : 'Retry'}
      icon={wait ? 'time-outline' : 'refresh'}
      disabled={wait > 0 || !online}
      onPress={onRetry}
    />
  );
  if (besideCards) {
    return (
      <Banner look="danger" title={title}>
        {retry}
      </Banner>
    );
  }
  const icon = failure.reason === 'rateLimited' ? 'hourglass-outline' : 'alert-circle-outline';
  return (
    <EmptyState alert icon={icon} title={title} detail={detail}>
      {retry}
      <Button label="Edit input" look="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );
}
