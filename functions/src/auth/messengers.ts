import type { Contact, Delivery } from '../../../domain/auth/model';
import { logFailure } from '../common/failures';

/** Resolves once the vendor has taken the mail, and rejects otherwise. */
export interface MailService {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

/** Resolves once the vendor has taken the text, and rejects otherwise. `to` is E.164. */
export interface SmsService {
  send(sms: { to: string; text: string }): Promise<void>;
}

/** Tries e-mail, then SMS. It never throws: the caller says how it went. */
export async function deliver(
  { email, phone }: Contact,
  { subject, text }: { subject: string; text: string },
  { mail, sms }: { mail?: MailService; sms?: SmsService },
): Promise<Delivery> {
  const routes = new Map<Delivery, () => Promise<void>>();
  if (email && mail) {
    routes.set('email', () => mail.send({ to: email, subject, text }));
  }
  if (phone && sms) {
    routes.set('sms', () => sms.send({ to: phone, text }));
  }
  if (routes.size === 0) {
    return email || phone ? 'notSetUp' : 'noContact';
  }
  for (const [route, send] of routes) {
    try {
      await send();
      return route;
    } catch (error) {
      logFailure(`Sending by ${route}`, error);
    }
  }
  return 'failed';
}
