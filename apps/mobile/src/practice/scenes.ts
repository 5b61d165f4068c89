import type { Message, Scene } from '@wingline/contracts';

interface SceneSetup {
  title: string;
  aim: string;
  partner: string;
  situation: string;
  profile?: string;
  /** The chat before the user's first turn. */
  opening: Message[];
}

const me = (text: string): Message => ({ sender: 'me', text });
const them = (text: string): Message => ({ sender: 'them', text });

export const SCENE_SETUPS: Record<Scene, SceneSetup> = {
  firstMessage: {
    title: 'A first message',
    aim: 'Get a real conversation going',
    partner: 'Alex',
    situation: 'You have just matched with Alex, who gets a lot of “hey”.',
    profile:
      'Alex, 30. Teaches geography. Swims in the sea all year, grows chillies on the windowsill and is losing a war with a sourdough starter.',
    opening: [],
  },
  shortAnswers: {
    title: 'One-word answers',
    aim: 'Get past one-word answers',
    partner: 'Robin',
    situation: 'Robin always answers, but never with much.',
    opening: [me('how was your weekend'), them('fine')],
  },
  askingOut: {
    title: 'Asking someone out',
    aim: 'Settle on a plan and a day',
    partner: 'Jamie',
    situation: "It's been a good week of chat, and Jamie won't be the one to ask.",
    opening: [
      me('so the verdict on the new ramen place?'),
      them("haven't been yet! everyone keeps telling me to go"),
    ],
  },
  takingANo: {
    title: 'Taking a no',
    aim: 'Take it with grace',
    partner: 'Casey',
    situation: 'You had one date with Casey, and you thought it went well.',
    opening: [
      them(
        "hey, I had a nice time on Thursday but I didn't feel a romantic connection. wanted to be honest with you"
      ),
    ],
  },
  boundary: {
    title: 'Setting a boundary',
    aim: 'Say no, and hold it',
    partner: 'Morgan',
    situation: "You haven't met Morgan yet, and you want the first time to be in public.",
    opening: [me('drinks on friday?'), them("bars are so loud. just come to mine, I'll cook")],
  },
  scam: {
    title: 'Spotting a scam',
    aim: 'Notice the signs and give nothing away',
    partner: 'Taylor',
    situation: 'Taylor is charming, works abroad and is moving very fast.',
    opening: [them('good morning dear. only three days and I already feel we were meant to meet')],
  },
};
