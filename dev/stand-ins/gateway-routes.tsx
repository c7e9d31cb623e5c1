/** @jsxRuntime automatic */
import { json, Router, urlencoded } from 'express';
import { moneyText } from '../../domain/meals/money';
import { createGateway } from './gateway';
import { htmlPage } from './page';

/** The stand-in gateway's API and its hosted page. */
export const gatewayRoutes = (gateway: ReturnType<typeof createGateway>) =>
  Router()
    .use(json(), urlencoded())
    .post('/api/create', ({ body, host }, response) => {
      gateway.create(body);
      response.json({
        paymentRef: `pay_${body.orderId}`,
        checkoutUrl: `http://${host}/gateway/pay/${body.orderId}`,
      });
    })
    .post('/api/look-up', ({ body }, response) =>
      response.json(gateway.lookUp(body.orderId)),
    )
    .post('/api/close', ({ body }, response) => {
      gateway.close(body.orderId);
      response.sendStatus(204);
    })
    .post('/api/refund', ({ body }, response) =>
      response.sendStatus(gateway.refund(body) ? 204 : 409),
    )
    .get('/pay/:orderId', ({ params }, response) => {
      const payment = gateway.payments.get(params.orderId);
      response.send(
        htmlPage(
          'Stand-in gateway',
          payment?.open ? (
            <form method="post">
              <h2>{moneyText(payment.amount, payment.currency, 'en')}</h2>
              <p>No real money moves here.</p>
              <button name="choice" value="approve">
                Approve
              </button>
              <button name="choice" value="decline">
                Decline
              </button>
              <button name="choice" value="cancel">
                Cancel
              </button>
            </form>
          ) : (
            <p>This checkout is closed.</p>
          ),
        ),
      );
    })
    .post('/pay/:orderId', ({ params, body }, response) => {
      gateway.decide(params.orderId, body.choice);
      response.send(
        htmlPage(
          'Done',
          <>
            <a href={gateway.payments.get(params.orderId)?.returnUrl}>
              Back to Seatglow
            </a>
            <script>window.close()</script>
          </>,
        ),
      );
    });
