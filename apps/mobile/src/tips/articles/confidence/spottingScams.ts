import type { UnfiledArticle } from '../../article';

export const spottingScams: UnfiledArticle = {
  id: 'spotting-scams',
  title: 'Spotting a romance scam',
  summary: 'However the story begins, it ends with a request.',
  bodyMd: `Scammers do this for a living, and they are good company. They remember your sister's name and say good morning every day for months. Clever people get caught, so go by the pattern, however real it feels.

## The pattern

- Strong feelings arrive very early.
- They want to leave the dating app almost at once.
- They can never quite meet, often because of work abroad.
- Something urgent comes up, or they offer to teach you to invest.
- They would rather you didn't mention it to anyone.

## The rule

**Never send money to someone you have only met online.** That includes gift cards and crypto. Don't receive or move money for them, and never pass on a verification code, which is a key to one of your accounts. An investment site can show made-up profits, and may even let you withdraw a little at first.

> **Weak:** I can only manage 200 for now, will that be enough for customs?

> **Better:** I don't send money or codes to anyone I've met online.

You can also block them without answering. A reverse image search may expose stolen photos, but finding nothing proves nothing, and even video calls can be faked. Try telling the whole story aloud to a friend, and notice which parts you want to leave out.

## If it has already happened

Ring your bank straight away, on the number printed on your card. Save the messages and change any passwords you shared. Then report the profile to the app and to the police or your country's fraud service.

If they threaten to share intimate pictures, don't pay, because paying tends to bring more demands. Report that too. Ignore anyone who offers to recover your money for a fee.

You trusted someone who worked hard to be trusted. The shame belongs to them.`,
};
