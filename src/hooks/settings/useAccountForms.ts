import { useDispatch } from 'react-redux';
import { calls } from '../../../domain/calls';
import { showToast } from '../../components';
import { useWords } from '../../i18n';
import { signedOut } from '../../redux';
import { deleteOwnAccount, replaceOwnPassword } from '../../services';
import { useSubmitForm } from '../common/useSubmitForm';

export const usePasswordForm = (onDone: () => void) =>
  useSubmitForm(
    calls.replacePassword.input,
    { password: '', newPassword: '' },
    replaceOwnPassword,
    onDone,
  );

export function useDeletionForm() {
  const { t } = useWords();
  const dispatch = useDispatch();
  return useSubmitForm(
    calls.deleteAccount.input,
    { password: '' },
    async input => {
      await deleteOwnAccount(input);
      dispatch(signedOut());
      showToast(t('account.deleted'));
    },
  );
}
