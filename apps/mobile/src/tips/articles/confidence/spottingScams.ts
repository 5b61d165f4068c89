import type { UnfiledArticle } from '../../article';

export const spottingScams: UnfiledArticle = {
  id: 'spotting-scams',
  title: 'Spotting a romance scam',
  takeaway: 'Never send money or codes to someone you have only met online.',
  scene: 'scam',
  bodyMd: `Scammers do this for a living, and can be good company for months. Clever people get caught, so go by the pattern.

## The pattern

- **Strong feelings,** very early.
- **Leaving the dating app** almost at once.
- **Never quite meeting,** often because of work abroad.
- **An emergency,** or an offer to teach you to invest.
- **Secrecy.** They would rather you told nobody.

## The rule

Send no money, gift cards, crypto or verification codes, and don't receive or move money for them. You can block them without answering.

> Them: Customs are holding my bags, love. I only need 900 until Friday
> Tempting: I can only manage 200 for now, will that be enough?
> Better: I don't send money or codes to anyone I've met online.

## What proves nothing

- **Profits on an investment site.** They can be made up, even if you withdraw a little at first.
- **A clean reverse image search.** Try one, but it only catches some stolen photos.
- **A video call.** Those can be faked too.

Tell a friend the whole story, and notice which parts you want to leave out.

## If it has already happened

- **Ring your bank now,** on the number on your card.
- **Save the messages,** and change any passwords you shared.
- **Report them** to the app, and to the police or your country's fraud service.
- **Threatened over intimate pictures?** Report it and don't pay. Paying tends to bring more demands.
- **Ignore offers to recover your money** for a fee.

You trusted someone who worked hard to be trusted. The shame belongs to them.`,
};
