import { MenuRow, Stack, TitleBar } from '../../components';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { NextSessionCard } from '../mentoring/NextSessionCard';
import { AboutStudent } from './AboutStudent';
import { StatusPage } from './StatusPage';

/** A student's Home, for a teacher. */
export function StudentHomeScreen({
  navigation,
  route,
}: ScreenProps<'StudentHome'>) {
  const { t } = useWords();
  const { studentId } = route.params;
  return (
    <AboutStudent studentId={studentId}>
      {({ id, name }) => (
        <StatusPage Header={TitleBar}>
          <NextSessionCard />
          <Stack>
            <MenuRow
              icon="chart-column"
              label={t('tabs.Stats')}
              onPress={() => navigation.navigate('StudentStats', { studentId })}
            />
            <MenuRow
              icon="user-plus"
              label={t('members.inviteParent')}
              onPress={() =>
                navigation.navigate('Invite', { student: { id, name } })
              }
            />
            <MenuRow
              icon="id-card"
              label={t('members.record')}
              onPress={() =>
                navigation.navigate('StudentRecord', { studentId })
              }
            />
          </Stack>
        </StatusPage>
      )}
    </AboutStudent>
  );
}
