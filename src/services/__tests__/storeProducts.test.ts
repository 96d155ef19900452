import { findActiveEntitlement, mapProductsToPlans } from '../storeProducts';

const NOW_MS = Date.parse('2027-01-11T00:00:00Z');

describe('mapProductsToPlans', () => {
  const products = [
    { productId: 'storey.pro.weekly', localizedPrice: '0,99 €' },
    { productId: 'storey.pro.yearly', localizedPrice: '19,99 €' },
    { productId: 'storey.pro.monthly', localizedPrice: '2,99 €' },
  ];

  it('lists the plans from yearly to weekly with the prices unchanged', () => {
    expect(mapProductsToPlans(products)).toEqual([
      { productId: 'storey.pro.yearly', localizedPrice: '19,99 €', period: 'yearly' },
      { productId: 'storey.pro.monthly', localizedPrice: '2,99 €', period: 'monthly' },
      { productId: 'storey.pro.weekly', localizedPrice: '0,99 €', period: 'weekly' },
    ]);
  });

  it('throws when the store omits a product', () => {
    expect(() => mapProductsToPlans(products.slice(1))).toThrow('storey.pro.weekly');
  });
});

describe('findActiveEntitlement', () => {
  it.each([
    ['no purchase', []],
    ['a pending purchase', [{ productId: 'storey.pro.weekly', isPending: true }]],
    ['an unknown product', [{ productId: 'storey.other', isPending: false }]],
  ])('returns null for %s', (_, purchases) => {
    expect(findActiveEntitlement(purchases, NOW_MS)).toBeNull();
  });

  it.each([
    ['weekly', '2027-01-18'],
    ['monthly', '2027-02-11'],
    ['yearly', '2028-01-12'],
  ])('bounds a %s Play purchase by one period from now', (plan, expectedDate) => {
    const purchases = [{ productId: `storey.pro.${plan}`, isPending: false }];

    expect(findActiveEntitlement(purchases, NOW_MS)).toEqual({
      isPro: true,
      plan,
      expiresAt: Date.parse(expectedDate),
    });
  });

  it.each([
    ['the expiry date when paid up', '2027-01-20', undefined, '2027-01-20'],
    ['the end of billing grace', '2027-01-09', '2027-01-25', '2027-01-25'],
    ['now when the expiry date has passed', '2027-01-09', undefined, '2027-01-11'],
  ])('expires a StoreKit purchase at %s', (_, expiryDate, graceDate, expectedDate) => {
    const purchase = {
      productId: 'storey.pro.monthly',
      expiresAt: Date.parse(expiryDate),
      gracePeriodExpiresAt: graceDate ? Date.parse(graceDate) : undefined,
    };

    expect(findActiveEntitlement([purchase], NOW_MS)?.expiresAt).toBe(Date.parse(expectedDate));
  });

  it('selects the plan that expires last', () => {
    const purchases = [{ productId: 'storey.pro.weekly' }, { productId: 'storey.pro.yearly' }];

    expect(findActiveEntitlement(purchases, NOW_MS)?.plan).toBe('yearly');
  });
});
