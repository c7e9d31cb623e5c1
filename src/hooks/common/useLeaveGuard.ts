import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useConfirm, type SubmittedForm } from '../../components';
import { useWords } from '../../i18n';

/** Asks before a screen with unsaved typing is left. */
export function useLeaveGuard({ unsaved, busy }: SubmittedForm) {
  const { t } = useWords();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const stage = busy ? 'saving' : 'typing';
  usePreventRemove(unsaved, ({ data }) =>
    confirm({
      title: t(`leaving.${stage}.title`),
      body: t(`leaving.${stage}.body`),
      action: t(`leaving.${stage}.action`),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
  // The question ends with the save that it is about.
  useEffect(() => (busy ? () => confirm(null) : undefined), [busy, confirm]);
}
