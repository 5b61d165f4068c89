import { Banner, Button } from '@wingline/design';

import { countOf } from '../sessions';
import { useServices, useStored } from '../state';

/** Says so when History is not showing everything on the phone. */
export function StorageNotices() {
  const { store } = useServices();
  const failed = useStored(state => state.history === 'failed');
  const damaged = useStored(state => state.damagedRecords);
  if (failed) {
    return (
      <Banner look="danger" title="Couldn't load all of your history">
        <Button label="Try again" onPress={() => void store.loadHistory()} />
      </Banner>
    );
  }
  return (
    damaged > 0 && (
      <Banner
        look="warning"
        title={`${countOf(damaged, 'saved item')} couldn't be opened`}
        detail="Nothing was overwritten, and the rest is here."
      />
    )
  );
}
