import {
  EmptyState,
  ListPage,
  PersonRow,
  Text,
  TitleBar,
} from '../../components';
import { useLinks, useOfflineBanner, useStudent } from '../../hooks';
import { useWords } from '../../i18n';
import { ResetRecord } from './ResetRecord';

export function LinkedParentsScreen() {
  const { t } = useWords();
  const links = useLinks();
  return (
    <ListPage
      header={<TitleBar title={t('account.linkedParents')} />}
      banner={useOfflineBanner(links)}
      top={
        <>
          <Text tone="muted">{t('account.linkedParentsIntro')}</Text>
          <ResetRecord student={useStudent()} />
        </>
      }
      source={links}
      items={links.data}
      empty={
        <EmptyState
          icon="users"
          title={t('account.noParent')}
          hint={t('account.noParentHint')}
        />
      }
      renderItem={({ item }) => (
        <PersonRow
          name={item.parentName}
          detail={t('members.invitedBy', { name: item.invitedByName })}
        />
      )}
    />
  );
}
