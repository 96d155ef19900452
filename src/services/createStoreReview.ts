import { isAvailableAsync, requestReview, storeUrl } from 'expo-store-review';
import { Linking } from 'react-native';

import type { StoreReview } from './Services';

/** Resolves to false where the prompt is missing, as in TestFlight, or where the request fails. */
async function tryReviewPrompt(): Promise<boolean> {
  try {
    if (!(await isAvailableAsync())) {
      return false;
    }
    await requestReview();
    return true;
  } catch {
    return false;
  }
}

export function createStoreReview(): StoreReview {
  return {
    requestReview: async () => {
      if (await tryReviewPrompt()) {
        return 'requested';
      }
      const storePageUrl = storeUrl();
      if (!storePageUrl) {
        return 'unavailable';
      }
      await Linking.openURL(storePageUrl);
      return 'requested';
    },
  };
}
