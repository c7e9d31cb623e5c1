import { omit, retry } from 'es-toolkit';
import { PAYMENT_RETURN_URL } from '../../domain/meals/model';
import { MEGABYTE } from '../../domain/media/attachments';
import { randomSecret } from '../../functions/src/common/ids';
import { verdictOf } from '../support/database';

// What each provider promises. A vendor's adapter passes the same tests: call
// its contract with a function that gives the adapter, and the few things that
// only the vendor's sandbox can do or tell.

const eventually = check =>
  retry(async () => check(), { retries: 50, delay: 200 });

/** `setUp` gives a MailService or an SmsService as `service`, an address `to`, and `received()`. */
export function messengerContract(setUp) {
  test('delivers Korean, English and markup as the text that it is', async () => {
    const { service, to, received } = await setUp();
    const text = '김민준 님\n\n<b>AB23CD45</b> & more';
    await service.send({ to, subject: '초대 · Invitation', text });
    await eventually(async () => expect(await received()).toEqual([text]));
  });
}

/** `setUp` gives the app's end as `receiver`, and the server's as `sender`. */
export function pushContract(setUp) {
  test('carries a message whole to its token, and names a token that nobody registered', async () => {
    const { receiver, sender } = await setUp();
    const payload = {
      id: 'one',
      token: randomSecret(),
      title: '제목',
      body: 'Body',
      target: { screen: 'Home', id: 'child' },
    };
    const heard = [];
    await receiver.register(payload.token);
    const stop = receiver.onMessage(async message => heard.push(message));
    const answers = [
      await sender.send('member', 'chat', {
        ...payload,
        token: randomSecret(),
      }),
      await sender.send('member', 'chat', payload),
    ];
    await eventually(() =>
      expect(heard).toEqual([
        { ...payload, userId: 'member', category: 'chat' },
      ]),
    ).finally(stop);
    expect(answers).toEqual(['unknownToken', 'sent']);
  });
}

/** `setUp` gives `storeOf(memberId)`, the server's `eraser`, and `uriOf(bytes)` for a local file. */
export function mediaContract(setUp) {
  const pdf = uri => ({
    uri,
    name: '성적표 100%.pdf',
    mime: 'application/pdf',
    sizeBytes: 4,
  });

  test("one member's file opens for another, and only its uploader removes it", async () => {
    const { storeOf, eraser, uriOf } = await setUp();
    const put = () => storeOf('owner').put(pdf(uriOf(Buffer.from('%PDF'))));
    const [first, second] = [await put(), await put()];
    const contents = () =>
      Promise.all(
        [first, second].map(async ({ key }) => {
          const response = await fetch(await storeOf('other').url(key));
          return response.ok && response.text();
        }),
      );
    expect(first).toEqual({
      ...omit(pdf(), ['uri']),
      key: expect.stringMatching(/^[\w-]{16,200}$/),
    });
    await Promise.allSettled([
      storeOf('other').remove(first.key),
      eraser.removeUploads('other', [second.key]),
    ]);
    expect(await contents()).toEqual(['%PDF', '%PDF']);
    await storeOf('owner').remove(first.key);
    expect(await contents()).toEqual([false, '%PDF']);
    await eraser.removeUploads('owner');
    expect(await contents()).toEqual([false, false]);
  });

  test('the store itself refuses a file that is too large or of another type', async () => {
    const { storeOf, uriOf } = await setUp();
    expect(
      await verdictOf(
        storeOf('owner').put(pdf(uriOf(Buffer.alloc(20 * MEGABYTE + 1)))),
      ),
    ).toBe('fileTooLarge');
    expect(
      await verdictOf(
        storeOf('owner').put({
          ...pdf(uriOf(Buffer.from('<html>'))),
          mime: 'text/html',
        }),
      ),
    ).toBe('fileType');
  });
}

/** `setUp` gives the `gateway`, `pay(checkoutUrl)` as a payer would, and `lastWebhook()` as `{ rawBody, headers }`. */
export function gatewayContract(setUp) {
  async function withCheckout() {
    const sandbox = await setUp();
    const order = { orderId: randomSecret(), amount: 25000, currency: 'KRW' };
    return {
      ...sandbox,
      ...order,
      order,
      ...(await sandbox.gateway.createCheckout({
        ...order,
        returnUrl: PAYMENT_RETURN_URL,
      })),
    };
  }

  test('a payment is reported by a webhook that cannot be altered, and each refund is made once', async () => {
    const { gateway, pay, lastWebhook, order, orderId, checkoutUrl } =
      await withCheckout();
    await pay(checkoutUrl);
    const { rawBody, headers } = await lastWebhook();
    expect(await gateway.verifyWebhook(rawBody, headers)).toMatchObject({
      ...order,
      type: 'paid',
    });
    expect(
      await gateway.verifyWebhook(
        Buffer.from(String(rawBody).replace('25000', '1')),
        headers,
      ),
    ).toBeNull();
    await gateway.closeCheckout(orderId);
    for (const number of [1, 1, 2]) {
      await gateway.refund({
        orderId,
        refundId: `${orderId}-${number}`,
        amount: 5000,
      });
    }
    await expect(
      gateway.refund({ orderId, refundId: `${orderId}-3`, amount: 15001 }),
    ).rejects.toThrow();
    expect(await gateway.lookUp(orderId)).toEqual({
      chargedAmount: 25000,
      refundedAmount: 10000,
    });
  });

  test('a closed checkout takes no money, and an unknown one closes too', async () => {
    const { gateway, pay, orderId, checkoutUrl } = await withCheckout();
    await Promise.all(
      [orderId, 'unknown'].map(id => gateway.closeCheckout(id)),
    );
    await pay(checkoutUrl);
    expect([
      await gateway.lookUp(orderId),
      await gateway.lookUp('unknown'),
    ]).toMatchObject([{ chargedAmount: 0 }, { chargedAmount: 0 }]);
  });
}
