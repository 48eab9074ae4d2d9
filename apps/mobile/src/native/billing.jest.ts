import { Platform } from 'react-native';
import { createEventEmitter } from '../../test/jest/event-emitter';
import { PRODUCT_ID } from '../platform/billing';
import { createBilling } from './billing';

function createBillingModule(methods) {
  return { onPurchase: createEventEmitter(), startEvents: jest.fn(), ...methods };
}

describe('billing', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['ios', 'apple'],
    ['android', 'google'],
  ])('on %s, returns a proof from store %s', async (platformName, store) => {
    jest.replaceProperty(Platform, 'OS', platformName);
    const purchaseProduct = jest.fn(async () => ({ status: 'purchased', token: '42' }));

    const result = await createBilling(createBillingModule({ purchaseProduct })).purchase(
      'account',
    );

    expect(purchaseProduct).toHaveBeenCalledWith(PRODUCT_ID, 'account');
    expect(result).toEqual({ status: 'purchased', proof: { store, token: '42' } });
  });

  it.each(['pending', 'cancelled'])('returns no proof for a %s purchase', async (status) => {
    const purchaseProduct = async () => ({ status, token: '42' });
    const billing = createBilling(createBillingModule({ purchaseProduct }));

    expect(await billing.purchase('account')).toEqual({ status });
  });

  it('restores a subscription that appears only after the store has synchronized', async () => {
    let activeToken;
    const billingModule = createBillingModule({
      syncPurchases: async () => (activeToken = '42'),
      getActiveToken: async () => activeToken,
    });

    expect(await createBilling(billingModule).restore()).toEqual({ store: 'apple', token: '42' });
  });

  it('has no entitlement when iOS resolves with undefined', async () => {
    const billing = createBilling(createBillingModule({ getActiveToken: async () => undefined }));

    expect(await billing.currentEntitlement()).toBeNull();
  });

  it('keeps a purchase that the store reports before anyone has signed in', () => {
    const billingModule = createBillingModule();
    const billing = createBilling(billingModule);
    const listener = jest.fn();

    billingModule.onPurchase.emit('42');
    billing.subscribeToPurchases(listener);

    expect(listener).toHaveBeenCalledWith({ store: 'apple', token: '42' });
  });
});
