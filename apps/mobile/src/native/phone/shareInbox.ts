import type { ShareInbox } from '../device';
import { createInbox } from '../inbox';
import { readShare } from './readShare';
import IncomingShares from './specs/NativeIncomingShares';

export function createShareInbox(): ShareInbox {
  const { receive, subscribe } = createInbox();

  // Runs from the start, so a chat file is read while the other app's grant still holds.
  async function collect() {
    const shared = await readShare(await IncomingShares.takeNext());
    // Before delivering, so that a listener which throws does not end the collecting.
    void collect();
    if (shared) receive(shared);
  }
  void collect();

  return { subscribe };
}
