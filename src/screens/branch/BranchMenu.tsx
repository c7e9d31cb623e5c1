import { useNavigation } from '@react-navigation/native';
import { Divider, MenuRow, SectionTitle, Stack } from '../../components';
import { useMember } from '../../hooks';
import { useWords } from '../../i18n';

export function BranchMenu() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { manager } = useMember();
  return (
    <>
      <Divider />
      <Stack>
        <SectionTitle>{t('branch.title')}</SectionTitle>
        <MenuRow
          icon="users"
          label={t('members.title')}
          onPress={() => navigate('Members')}
        />
        <MenuRow
          icon="armchair"
          label={t('seats.title')}
          onPress={() => navigate('Seats')}
        />
        <MenuRow
          icon="file-up"
          label={t('import.title')}
          onPress={() => navigate('ImportRoster')}
        />
        <MenuRow
          icon="file-spreadsheet"
          label={t('reports.title')}
          onPress={() => navigate('Reports')}
        />
        {manager && (
          <MenuRow
            icon="door-open"
            label={t('terminals.title')}
            onPress={() => navigate('Terminals')}
          />
        )}
        {manager && (
          <MenuRow
            icon="building"
            label={t('branch.settings')}
            onPress={() => navigate('BranchSettings')}
          />
        )}
      </Stack>
    </>
  );
}
