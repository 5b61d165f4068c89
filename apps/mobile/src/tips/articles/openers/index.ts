import { emptyProfiles } from './emptyProfiles';
import { givingCompliments } from './givingCompliments';
import { pickupLines } from './pickupLines';
import { specificOpeners } from './specificOpeners';

export const openers = [specificOpeners, pickupLines, emptyProfiles, givingCompliments];
