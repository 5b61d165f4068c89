import { changingTopic } from './changingTopic';
import { doubleTexting } from './doubleTexting';
import { flirtingByText } from './flirtingByText';
import { followUpQuestions } from './followUpQuestions';
import { quietChats } from './quietChats';
import { shortAnswers } from './shortAnswers';

export const conversation = [
  followUpQuestions,
  changingTopic,
  shortAnswers,
  doubleTexting,
  quietChats,
  flirtingByText,
];
