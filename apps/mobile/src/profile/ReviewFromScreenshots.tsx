import { Button } from '@wingline/design';
import { useRef } from 'react';

import { PHOTOS_DENIED, pickScreenshots } from '../forms';
import { useServices } from '../state';
import type { Screenshot } from '../storage';

interface ReviewFromScreenshotsProps {
  disabled: boolean;
  onPicked: (screenshots: Screenshot[]) => unknown;
}

export function ReviewFromScreenshots({ disabled, onPicked }: ReviewFromScreenshotsProps) {
  const services = useServices();
  const picking = useRef(false);

  async function pick() {
    if (picking.current) return;
    picking.current = true;
    const { added, problem, denied } = await pickScreenshots(services, 'gallery');
    picking.current = false;
    const fault = denied ? PHOTOS_DENIED : problem;
    if (fault) services.feedback.warn(fault);
    if (added.length > 0) onPicked(added);
  }

  return (
    <Button
      large
      icon="image-outline"
      label="Review from screenshots"
      disabled={disabled}
      onPress={() => void pick()}
    />
  );
}
