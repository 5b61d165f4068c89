export interface TipCategory {
  id: 'openers' | 'conversation' | 'asking' | 'profile' | 'confidence';
  title: string;
  summary: string;
}

export const TIP_CATEGORIES: readonly TipCategory[] = [
  { id: 'openers', title: 'Openers', summary: 'First messages that are easy to answer.' },
  { id: 'conversation', title: 'Keeping it going', summary: 'What to say after hello.' },
  { id: 'asking', title: 'Asking someone out', summary: 'From the chat to a table for two.' },
  { id: 'profile', title: 'Profile', summary: 'Help the right people find you.' },
  { id: 'confidence', title: 'Confidence', summary: 'Keep your nerve and look after yourself.' },
];
