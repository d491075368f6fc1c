import {claimCategories} from './claimCategories';
import {generalMessages} from './general';
import {planningMessages} from './planning';
import {settingsMessages} from './settings';
import {writingMessages} from './writing';

export const englishCatalog = {
  ...generalMessages,
  ...planningMessages,
  ...writingMessages,
  ...settingsMessages,
  claimCategories,
};
