import { storeBillingModule } from '../../../modules/store-billing';
import { createStoreBilling } from '../createStoreBilling';

jest.mock('../../../modules/store-billing', () => ({
  storeBillingModule: {
    isOnline: jest.fn(),
    getProducts: jest.fn(),
    getPurchases: jest.fn(),
    purchase: jest.fn(),
    syncPurchases: jest.fn(),
    openSubscriptionManagement: jest.fn(),
    addListener: jest.fn(),
  },
}));

const PRODUCT_ID = 'storey.pro.weekly';
const nativeModule = jest.mocked(storeBillingModule);
const billing = createStoreBilling();

const createPendingPromise = () => new Promise<never>(() => {});

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: Date.parse('2027-01-11') });
  nativeModule.isOnline.mockResolvedValue(true);
  nativeModule.getPurchases.mockResolvedValue([]);
  nativeModule.getProducts.mockImplementation(async (productIds) =>
    productIds.map((productId) => ({ productId, localizedPrice: '£1.99' })),
  );
});

afterEach(() => {
  jest.useRealTimers();
});

it.each([
  ['getPlans', () => billing.getPlans()],
  ['purchase', () => billing.purchase(PRODUCT_ID)],
  ['restore', () => billing.restore()],
  ['getEntitlement', () => billing.getEntitlement()],
  ['openSubscriptionManagement', () => billing.openSubscriptionManagement()],
])('rejects %s offline, although the store would answer from its cache', async (_, callBilling) => {
  nativeModule.isOnline.mockResolvedValue(false);

  await expect(callBilling()).rejects.toThrow('offline');
});

it.each([
  ['getPlans', () => billing.getPlans()],
  ['purchase', () => billing.purchase(PRODUCT_ID)],
  ['restore', () => billing.restore()],
  ['getEntitlement', () => billing.getEntitlement()],
])('rejects %s when the store does not respond within 15 s', async (_, callBilling) => {
  nativeModule.getProducts.mockImplementation(createPendingPromise);
  nativeModule.getPurchases.mockImplementation(createPendingPromise);

  const assertion = expect(callBilling()).rejects.toThrow('15000 ms');
  await jest.advanceTimersByTimeAsync(15_000);

  await assertion;
});

describe('getEntitlement', () => {
  it('returns the free entitlement when the store lists no purchase', async () => {
    expect(await billing.getEntitlement()).toEqual({ isPro: false, plan: null, expiresAt: null });
  });

  it('returns Pro for a paid purchase', async () => {
    nativeModule.getPurchases.mockResolvedValue([{ productId: PRODUCT_ID, isPending: false }]);

    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      plan: 'weekly',
      expiresAt: Date.parse('2027-01-18'),
    });
  });

  it('rejects when the query fails', async () => {
    nativeModule.getPurchases.mockRejectedValue(new Error('responseCode 2'));

    await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2');
  });

  it('does not sync, which could prompt for sign-in', async () => {
    await billing.getEntitlement();

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('purchase', () => {
  it.each([
    ['purchased', 'purchased'],
    ['pending', 'pending'],
    ['cancelled', 'cancelled'],
    ['unverified', 'failed'],
    ['error', 'failed'],
  ] as const)('maps the outcome %s to %s', async (outcome, expectedResult) => {
    nativeModule.purchase.mockResolvedValue(outcome);

    expect(await billing.purchase(PRODUCT_ID)).toBe(expectedResult);
  });

  it.each([
    ['paid', [{ productId: PRODUCT_ID, isPending: false }], 'purchased'],
    ['awaiting payment', [{ productId: PRODUCT_ID, isPending: true }], 'pending'],
    ['on hold', [], 'failed'],
  ])('resolves an owned product that is %s', async (_, purchases, expectedResult) => {
    nativeModule.purchase.mockResolvedValue('alreadyOwned');
    nativeModule.getPurchases.mockResolvedValue(purchases);

    expect(await billing.purchase(PRODUCT_ID)).toBe(expectedResult);
  });

  it('rejects when the store becomes unreachable', async () => {
    nativeModule.purchase.mockResolvedValue('unreachable');

    await expect(billing.purchase(PRODUCT_ID)).rejects.toThrow('unreachable');
  });

  it('applies no timeout to the purchase sheet', async () => {
    nativeModule.purchase.mockImplementation(
      () => new Promise((resolve) => setTimeout(() => resolve('purchased'), 600_000)),
    );

    const result = billing.purchase(PRODUCT_ID);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(await result).toBe('purchased');
  });
});

describe('restore', () => {
  it('returns a purchase that appears only after the sync', async () => {
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.getPurchases.mockResolvedValue([{ productId: PRODUCT_ID }]);
    });

    expect(await billing.restore()).toMatchObject({ isPro: true, plan: 'weekly' });
  });

  it('returns null when there is nothing to restore', async () => {
    expect(await billing.restore()).toBeNull();
  });
});

it('notifies a subscriber of a transaction made outside the app', () => {
  const listener = jest.fn();
  billing.subscribe(listener);
  const [eventName, emitEvent] = nativeModule.addListener.mock.calls[0];

  emitEvent();

  expect(eventName).toBe('onPurchasesChanged');
  expect(listener).toHaveBeenCalledTimes(1);
});
