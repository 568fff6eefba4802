import { openURL } from 'expo-linking';
import * as StoreReview from 'expo-store-review';
import type { Rating } from './rating';

export const phoneRating: Rating = {
  async rate() {
    const url = StoreReview.storeUrl();
    if (url) return openURL(url);
    if (await StoreReview.isAvailableAsync()) await StoreReview.requestReview();
    return false;
  },
};
