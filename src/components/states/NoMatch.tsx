import { useWords } from '../../i18n';
import { EmptyState } from './EmptyState';

export function NoMatch() {
  const { t } = useWords();
  return (
    <EmptyState
      icon="search"
      title={t('common.noMatch')}
      hint={t('common.noMatchHint')}
    />
  );
}
