import type { Contact, Delivery } from '../../../domain/auth/model';
import { logFailure } from '../common/failures';
import { serverWords } from '../i18n/words';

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

/** The reader is not signed in, and so has no language: a letter has both. */
export function letterOf(
  kind: 'invitation' | 'reset',
  facts: Record<string, string>,
) {
  const both = (part: string) =>
    (['ko', 'en'] as const).map(language =>
      serverWords(language).t(`${kind}.${part}`, facts),
    );
  return {
    subject: both('subject').join(' · '),
    text: both('text').join('\n\n'),
  };
}
