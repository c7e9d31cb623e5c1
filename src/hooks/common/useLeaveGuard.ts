import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../../components';
import { useWords } from '../../i18n';

/** Asks before a screen with unsaved typing is left. */
export function useLeaveGuard(unsaved: boolean) {
  const { t } = useWords();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, ({ data }) =>
    confirm({
      title: t('common.discardTitle'),
      body: t('common.discardBody'),
      action: t('common.discard'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
