import { useDispatch } from 'react-redux';
import { useConfirm } from '../../components';
import { useWords } from '../../i18n';
import { signedOut } from '../../redux';

/** Gives a function that asks, and then signs out. */
export function useSignOut() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('settings.signOutTitle'),
      body: t('settings.signOutBody'),
      action: t('settings.signOut'),
      onConfirm: () => dispatch(signedOut()),
    });
}
