const TAG = '(?:think(?:ing)?|thought|reasoning)[>\\]]';
const OPENING_TAG = new RegExp(`^[<[]${TAG}`, 'i');
const CLOSING_TAG = new RegExp(`[<[]/${TAG}`, 'i');
const LONGEST_TAG = '</reasoning>'.length;
// As much as "Here you go:" may come first, on a line of its own.
const INTRODUCTION_CHARS = 120;
const STARTS_ANSWER = /^(?:[^<[\n].*\n\s*)?[{`]/;

/**
 * Drops thinking that a model writes before its answer. A chat template may have supplied the
 * opening tag, so all text that starts with neither JSON nor a code fence is held: a closing tag
 * shows that it was thinking, and the end of the answer that it was not.
 */
export class InlineThinkingFilter {
  sawThinking = false;
  #isAnswering = false;
  #held = '';
  /** The end of what is held, where a tag may have been split. */
  #tail = '';

  /** The part of `piece` that is known to be answer. */
  push(piece: string): string {
    while (!this.#isAnswering) {
      if (!this.#held) piece = piece.trimStart();
      if (this.#held.length < INTRODUCTION_CHARS) {
        const start = STARTS_ANSWER.exec((this.#held + piece).slice(0, INTRODUCTION_CHARS));
        this.#isAnswering = start !== null && !CLOSING_TAG.test(start[0]);
      }
      if (this.#isAnswering) {
        [piece, this.#held] = [this.#held + piece, ''];
        break;
      }
      const recent = this.#tail + piece;
      const closing = CLOSING_TAG.exec(recent);
      if (!closing) {
        this.#held += piece;
        this.#tail = recent.slice(-LONGEST_TAG);
        return '';
      }
      this.sawThinking = true;
      this.#held = this.#tail = '';
      piece = recent.slice(closing.index + closing[0].length);
    }
    return piece;
  }

  /** What was held of an answer that is now whole. */
  finish(): string {
    return OPENING_TAG.test(this.#held) ? '' : this.#held;
  }
}
