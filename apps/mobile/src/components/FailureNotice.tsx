import { Banner, Button, EmptyState } from '@wingline/design';

import type { GenerationFailure } from '../api';
import { describeFailure } from '../calls';
import { useAppNavigation } from '../routes';
import { useOnline } from '../state';

const asClock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

interface FailureNoticeProps {
  failure: GenerationFailure;
  wait: number;
  /** Earlier cards are still on screen, so the notice is a banner above them. */
  besideCards: boolean;
  onRetry: () => void;
}

export function FailureNotice({ failure, wait, besideCards, onRetry }: FailureNoticeProps) {
  const navigation = useAppNavigation();
  const online = useOnline();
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
