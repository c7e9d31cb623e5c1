import { refuseUnless } from '../../../domain/common/refusal';
import {
  deviceTokenId,
  type PushCategory,
  type PushTarget,
} from '../../../domain/push/model';
import type { Providers } from '../common/context';
import { eachDespiteFailures } from '../common/each';
import { idFrom } from '../common/ids';
import { doc, readById } from '../common/store';
import { serverWords, type ServerWords } from '../i18n/words';

export interface News {
  /** What happened. The same cause gives the same notification. */
  cause: (string | number)[];
  category: PushCategory;
  target: PushTarget;
  text(words: ServerWords): { title: string; body: string };
}

const MAX_BODY = 140;

const shortened = (text: string) => {
  const letters = [...text];
  return letters.length > MAX_BODY
    ? `${letters.slice(0, MAX_BODY).join('')}…`
    : text;
};

/**
 * Pushes to each device of the members who want the category. It tries them all, then
 * throws if over one in twenty failed: a few bad tokens do not repeat a whole broadcast.
 */
export async function notify(
  userIds: string[],
  { cause, category, target, text }: News,
  { push }: Providers,
) {
  if (!push) {
    return;
  }
  const devices = [...(await readById('pushRoutes', userIds)).values()].flatMap(
    route => route.devices.map(device => ({ ...device, id: route.id })),
  );
  const prefs = await readById(
    'notificationPrefs',
    devices.map(({ id }) => id),
  );
  const failed = await eachDespiteFailures(
    'Sending a push',
    devices.filter(({ id }) => prefs.get(id)?.[category] ?? true),
    async ({ id: userId, token, language }) => {
      const { title, body } = text(serverWords(language));
      const answer = await push.send(userId, category, {
        id: idFrom(userId, ...cause),
        token,
        title,
        body: shortened(body),
        target,
      });
      if (answer === 'unknownToken') {
        await doc('deviceTokens', deviceTokenId(userId, token)).delete();
      }
    },
  );
  refuseUnless(failed.length <= devices.length / 20, 'offline');
}
