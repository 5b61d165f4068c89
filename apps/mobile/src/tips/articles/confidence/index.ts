import { controllingBehaviour } from './controllingBehaviour';
import { lettingDownKindly } from './lettingDownKindly';
import { settingBoundaries } from './settingBoundaries';
import { soundingLikeYourself } from './soundingLikeYourself';
import { spottingScams } from './spottingScams';
import { waitingForAReply } from './waitingForAReply';

export const confidence = [
  soundingLikeYourself,
  waitingForAReply,
  settingBoundaries,
  controllingBehaviour,
  lettingDownKindly,
  spottingScams,
];
