import { Linking, Platform } from 'react-native';
import InAppBrowser from 'react-native-inappbrowser-reborn';
import { openPaymentWindow } from '../../src/device/phone/payment-window';

const CHECKOUT = 'https://gateway.invalid/checkout/1';
const open = Platform.OS === 'ios' ? InAppBrowser.openAuth : InAppBrowser.open;

test.each(['success', 'cancel', 'dismiss'])(
  'a window that ends in %s opens no other',
  async type => {
    open.mockResolvedValueOnce({ type });
    await openPaymentWindow(CHECKOUT);
    expect(open.mock.calls).toMatchObject([
      Platform.select({
        ios: [
          CHECKOUT,
          'seatglow://payment-return',
          { ephemeralWebSession: true },
        ],
        android: [CHECKOUT, { showInRecents: true }],
      }),
    ]);
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

test("without an in-app browser the system's is used", async () => {
  open.mockRejectedValueOnce(new Error('No activity'));
  await openPaymentWindow(CHECKOUT);
  expect(Linking.openURL).toHaveBeenCalledWith(CHECKOUT);
});

test('with no browser at all it fails', async () => {
  open.mockRejectedValueOnce(new Error('No activity'));
  Linking.openURL.mockRejectedValueOnce(new Error('No browser'));
  await expect(openPaymentWindow(CHECKOUT)).rejects.toThrow('No browser');
});
