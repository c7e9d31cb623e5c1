import { once } from 'es-toolkit';
import { getAuth } from 'firebase/auth';
import type { PushReceiver } from '../../../domain/push/push-service';
import type { Notifications } from '../../device';
import { storage } from '../../utils';

const SHOWN_KEY = 'pushes-shown';
const REMEMBERED = 200;

const inSight = new Set<string>();

/** Pushes about a record are not shown while the member looks at it. Gives a function that ends this. */
export function hushPushes(targetId: string) {
  inSight.add(targetId);
  return () => {
    inSight.delete(targetId);
  };
}

/**
 * Shows each push once, and only to the member whom it is for. The entry calls
 * this, because a push can start the bundle with no screen.
 */
export function showPushes(
  push: PushReceiver | undefined,
  notifications: Notifications,
) {
  const remembered = once(async (): Promise<string[]> =>
    JSON.parse((await storage.getItem(SHOWN_KEY)) ?? '[]'),
  );
  push?.onMessage(async message => {
    const [shown] = await Promise.all([
      remembered(),
      getAuth().authStateReady(),
    ]);
    if (
      message.userId === getAuth().currentUser?.uid &&
      !shown.includes(message.id)
    ) {
      shown.push(message.id);
      await storage.setItem(
        SHOWN_KEY,
        JSON.stringify(shown.slice(-REMEMBERED)),
      );
      if (!inSight.has(message.target.id)) {
        await notifications.show(message);
      }
    }
  });
}
