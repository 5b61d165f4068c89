const EMAIL =
  /[\p{L}\p{N}._%+'-]{1,64}[@＠][\p{L}\p{N}-]{1,63}(?:\.[\p{L}\p{N}-]{1,63}){0,5}\.\p{L}{2,}/gu;

// A chat does not say what country it is from, so any run of digits of a phone's length counts.
const DIGIT_RUN = /(?<![$€£\p{Nd}])\(?\+?\p{Nd}(?:[\s().\p{Pd}/]{0,3}\p{Nd}){6,}/gu;
// "12/03 - 15/03" and "10-12 / 14-16". A phone number parts all of its pairs alike.
const SPANS = String.raw`[0-3]?\d(?<within>[\p{Pd}./])[0-5]?\d(?:\k<within>(?:20)?\d\d)?(?:\.?(?: [\p{Pd}/] |(?!\k<within>) ?[\p{Pd}/] ?)[0-3]?\d\k<within>[0-5]?\d(?:\k<within>(?:20)?\d\d)?)+`;
const NOT_A_PHONE = new RegExp(
  `^\\(?(?:${[
    String.raw`(?:\d{4}([-./])\d\d?\1\d\d?|\d\d?([-./])\d\d?\2(?:19|20)?\d\d)(?: \d\d?)?`, // a date
    String.raw`(?:(?:19|20)\d\d\D{1,3})+(?:19|20)\d\d`, // years
    SPANS,
    String.raw`\d{1,3}[ .]\d[05]0[ .]000|\d{1,3}00 ?\p{Pd} ?\d{1,3}00`, // a round amount
  ].join('|')})$`,
  'u'
);

/** Replaces email addresses and phone numbers, which the model never needs. */
export function maskContacts(text: string): string {
  const withoutEmails = /[@＠]/.test(text) ? text.replace(EMAIL, '[email]') : text;
  return withoutEmails.replace(DIGIT_RUN, run => (NOT_A_PHONE.test(run) ? run : '[phone]'));
}
