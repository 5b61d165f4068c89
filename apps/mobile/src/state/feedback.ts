import { createStore } from 'zustand/vanilla';

import type { Device } from '../native';
import { withoutText } from './withoutText';

interface Toast {
  message: string;
  failed: boolean;
}

interface Question<Answer extends string = string> {
  title: string;
  detail?: string;
  /** Each answer is its button's label. */
  answers: readonly Answer[];
  /** The label of the button that changes nothing. */
  decline?: string;
  /** The first answer destroys nothing. */
  harmless?: boolean;
}

interface FeedbackState {
  toast: Toast | null;
  question: (Question & { settle(answer: string | null): void }) | null;
  openSheets: number;
}

/** Toasts and confirmations, which any layer may raise and one host draws. */
export function createFeedback(device: Pick<Device, 'isDiskFull' | 'reportError'>) {
  const state = createStore<FeedbackState>(() => ({ toast: null, question: null, openSheets: 0 }));

  const toast = (message: string) => state.setState({ toast: { message, failed: false } });
  const warn = (message: string) => state.setState({ toast: { message, failed: true } });

  /** Null if the user declines. */
  function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
    state.getState().question?.settle(null);
    return new Promise(resolve => {
      const settle = (answer: Answer | null) => {
        state.setState({ question: null });
        resolve(answer);
      };
      state.setState({ question: { ...question, settle } });
    });
  }

  const report = (error: unknown) => device.reportError(withoutText(error));

  /** Logs a failed write, and says what the user can do about it. */
  function adviseOn(error: unknown): string {
    report(error);
    return device.isDiskFull(error) ? 'Free up some space and try again.' : 'Try again.';
  }

  /** Waits for a write, so that a failed one is always shown. */
  async function saved(write: Promise<unknown>, done?: string): Promise<boolean> {
    try {
      await write;
      if (done) toast(done);
      return true;
    } catch (error) {
      warn(`Couldn't save that change. ${adviseOn(error)}`);
      return false;
    }
  }

  /** Hides the screen under a sheet from screen readers, until the returned function is called. */
  function coverScreen(): () => void {
    const count = (step: number) =>
      state.setState(({ openSheets }) => ({ openSheets: openSheets + step }));
    count(1);
    // A confirmation would lie over the sheet. A failure shows at the top, so it stays.
    if (!state.getState().toast?.failed) state.setState({ toast: null });
    return () => count(-1);
  }

  return { state, toast, warn, ask, report, adviseOn, saved, coverScreen };
}
