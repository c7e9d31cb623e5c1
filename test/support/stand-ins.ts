import { uniqBy } from 'es-toolkit';
import { standInProviders } from '../../dev/functions/providers';
import { localPush } from '../../dev/stand-ins/local-push';
import { startStandIns } from '../../dev/stand-ins/server';
import { deviceTokenId } from '../../domain/push/model';
import { doc, newId } from '../../functions/src/common/store';
import { followToken } from '../../functions/src/push/tokens';

/** A stand-in server of this file's own, with the providers that reach it. */
export function withStandIns(before = beforeEach, after = afterEach) {
  const desk = {};
  before(async () => {
    Object.assign(desk, await startStandIns(0));
    desk.providers = standInProviders(desk.origin);
  });
  after(() => desk.stop());

  desk.register = async ({ id: userId }, language = 'en', token = newId()) => {
    const device = {
      id: deviceTokenId(userId, token),
      userId,
      token,
      language,
      platform: 'ios',
      updatedAt: Date.now(),
    };
    await localPush(desk.origin).register(token);
    await doc('deviceTokens', device.id).set(device);
    await followToken({ after: device });
    return device;
  };
  /** What a member's phone would show, which is each notification once. */
  desk.shownTo = member =>
    uniqBy(
      desk.push.sent.filter(({ userId }) => userId === member.id),
      ({ id }) => id,
    ).map(({ title, body }) => `${title}: ${body}`);
  return desk;
}
