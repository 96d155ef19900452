import { isAvailableAsync, requestReview, storeUrl } from 'expo-store-review';
import { Linking } from 'react-native';

import { createStoreReview } from '../createStoreReview';

jest.mock('expo-store-review', () => ({
  isAvailableAsync: jest.fn(),
  requestReview: jest.fn(),
  storeUrl: jest.fn(),
}));

const STORE_PAGE_URL = 'https://store.example/storey';
const openUrl = jest.spyOn(Linking, 'openURL');

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(storeUrl).mockReturnValue(STORE_PAGE_URL);
});

it('prefers the system prompt to the store page', async () => {
  expect(await createStoreReview().requestReview()).toBe('requested');
  expect(openUrl).not.toHaveBeenCalled();
});

it.each([
  ['is unavailable', () => jest.mocked(isAvailableAsync).mockResolvedValue(false)],
  ['rejects', () => jest.mocked(requestReview).mockRejectedValue(new Error('Task failed.'))],
])('opens the store page when the prompt %s', async (_, arrangePrompt) => {
  arrangePrompt();

  expect(await createStoreReview().requestReview()).toBe('requested');
  expect(openUrl).toHaveBeenCalledWith(STORE_PAGE_URL);
});

it('reports unavailable when there is neither a prompt nor a store page', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  jest.mocked(storeUrl).mockReturnValue(null);

  expect(await createStoreReview().requestReview()).toBe('unavailable');
});
