import type { UnfiledArticle } from '../../article';

export const controllingBehaviour: UnfiledArticle = {
  id: 'controlling-behaviour',
  title: 'When someone tries to control you',
  takeaway: 'You owe nobody proof, passwords or permission. Not replying is fine.',
  scene: 'boundary',
  helplines: [
    { name: 'National Domestic Violence Hotline', serves: 'US', phone: '1-800-799-7233' },
    { name: 'National Domestic Abuse Helpline', serves: 'UK', phone: '0808 2000 247' },
    { name: 'Men’s Advice Line', serves: 'UK', phone: '0808 801 0327' },
    { name: 'Galop, for LGBT+ people', serves: 'UK', phone: '0800 999 5428' },
    { name: '1800RESPECT', serves: 'Australia', phone: '1800 737 732' },
    { name: 'NO MORE Global Directory', serves: 'Other countries', site: 'nomoredirectory.org' },
  ],
  bodyMd: `Control often arrives looking like care. It can happen to anyone, at any stage, and it is never your fault.

## What it looks like

- **Checking on you:** your location, your phone, photos to prove where you are.
- **Making rules** about your clothes, your money or how fast you answer.
- **Cutting you off** from friends and family.
- **Making you pay for a no** with sulks, blame or threats, including threats to hurt themselves.

## You don't have to reply

Proof tends to bring more demands. You can say nothing, mute them or block them. If it feels safe and you want to answer, once is enough.

> Them: who were you with last night? send me a pic so I know
> Tempting: Sorry! Only my sister, I promise. I'll tell you first next time.
> Better: I'm not going to send proof of where I am.

## If you are afraid of them

- **In danger, ring the emergency services.**
- **Do what keeps you safe,** even if that is going along with it for now.
- **Get advice before you confront, block or leave them.** Things can get worse at that point.
- **Tell someone you trust,** and keep screenshots somewhere private.
- **If they may check your phone,** use another one to get help.

## Where to get help

You can ring a helpline even if nobody has hit you, or you aren't sure that it counts.`,
};
