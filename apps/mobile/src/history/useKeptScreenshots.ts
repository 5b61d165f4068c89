import { useQuery } from '@tanstack/react-query';

import { useServices } from '../state';
import type { Screenshot, Session } from '../storage';

export function useKeptScreenshots(session: Session): readonly Screenshot[] {
  const { store } = useServices();
  const { data = [] } = useQuery({
    queryKey: ['screenshots', session.imageFiles],
    queryFn: () => store.readScreenshots(session),
    enabled: session.imageFiles.length > 0,
    networkMode: 'always',
    gcTime: 0,
  });
  return data;
}
