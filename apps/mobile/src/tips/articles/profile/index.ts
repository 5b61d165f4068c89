import { choosingPhotos } from './choosingPhotos';
import { profilePrompts } from './profilePrompts';
import { sayingWhatYouWant } from './sayingWhatYouWant';
import { writingABio } from './writingABio';

export const profile = [writingABio, profilePrompts, choosingPhotos, sayingWhatYouWant];
