import { delay } from 'es-toolkit';
import { useDispatch } from 'react-redux';
import { SECOND } from '../../../domain/common/calendar';
import { useConfirm } from '../../components';
import { useWords } from '../../i18n';
import { signedOut, usePhoneState } from '../../redux';
import { removeToken } from '../../services';
import { useOffline } from '../data/useOffline';
import { useMember } from './useSession';

/** Gives a function that asks, and then signs out. */
export function useSignOut() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { id } = useMember();
  const offline = useOffline();
  const unsent = usePhoneState(({ outbox }) => outbox.messages.length);

  async function signOut() {
    // A token that cannot be removed now does no harm: the app drops other members' pushes.
    if (!offline) {
      await Promise.race([
        Promise.allSettled([removeToken(id)]),
        delay(2 * SECOND),
      ]);
    }
    dispatch(signedOut());
  }

  return () =>
    confirm({
      title: t('settings.signOutTitle'),
      body:
        unsent > 0
          ? t('settings.signOutUnsent', { count: unsent })
          : t('settings.signOutBody'),
      action: t('settings.signOut'),
      onConfirm: signOut,
    });
}
