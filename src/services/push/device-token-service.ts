import { once } from 'es-toolkit';
import { deleteDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { Platform } from 'react-native';
import type { Language } from '../../../domain/common/fields';
import { deviceTokenId } from '../../../domain/push/model';
import type { PushReceiver } from '../../../domain/push/push-service';
import { storage } from '../../utils';
import { docRef, newId } from '../firebase/document-service';

const TOKEN_KEY = 'push-token';

/** This installation's token, which it makes on first use. */
const installationToken = once(async () => {
  const token = (await storage.getItem(TOKEN_KEY)) ?? newId() + newId();
  await storage.setItem(TOKEN_KEY, token);
  return token;
});

export async function registerToken(
  push: PushReceiver,
  userId: string,
  language: Language,
) {
  const token = await installationToken();
  await push.register(token);
  await setDoc(docRef('deviceTokens', deviceTokenId(userId, token)), {
    userId,
    token,
    platform: Platform.OS,
    language,
    updatedAt: serverTimestamp(),
  });
}

export const removeToken = async (userId: string) =>
  deleteDoc(
    docRef('deviceTokens', deviceTokenId(userId, await installationToken())),
  );
