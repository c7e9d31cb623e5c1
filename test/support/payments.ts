import { sumBy } from 'es-toolkit';
import { signedWebhook } from '../../dev/stand-ins/gateway';
import { answerGateway } from '../../functions/src/meals/webhook';

/** Holds the stand-in gateway's webhooks back, for a test to deliver when and how it likes. */
export function holdWebhooks({ gateway }, branch) {
  const webhooks = [];
  gateway.emit = event => webhooks.push(event);
  const deliver = (event, tamper = body => body) => {
    const { body, headers } = signedWebhook(event);
    return answerGateway(
      { rawBody: Buffer.from(tamper(body)), headers },
      branch.context(),
    );
  };
  return {
    webhooks,
    deliver,
    async buy(...order) {
      const { orderId } = await branch.order(...order);
      gateway.decide(orderId, 'approve');
      await deliver(webhooks.pop());
      return orderId;
    },
    moneyHeld: () =>
      sumBy(
        [...gateway.payments.keys()].map(gateway.lookUp),
        ({ chargedAmount, refundedAmount }) => chargedAmount - refundedAmount,
      ),
  };
}
