import { groupBy, partition, uniqBy } from 'es-toolkit';
import { calendarDateAt } from '../../../domain/common/calendar';
import {
  MAX_OPEN_REQUESTS,
  ONGOING,
  startOf,
  type SessionRequest,
} from '../../../domain/mentoring/model';
import {
  DayCard,
  EmptyState,
  ListPage,
  Notice,
  PillButton,
  SectionTitle,
  Text,
  TitleBar,
} from '../../components';
import {
  useBranch,
  useMember,
  useOfflineBanner,
  useOngoingRequests,
  usePastRequests,
  useRequestWords,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { dotted } from '../../utils';
import { ChildSwitcher } from '../home/ChildSwitcher';
import { AnswerSheets } from './AnswerSheets';
import { StudentSteps } from './StudentSteps';
import { TeacherSteps } from './TeacherSteps';

function RequestCard({ request }: { request: SessionRequest }) {
  const { role } = useMember();
  const ongoing = ONGOING.includes(request.status);
  const card = useRequestWords(request);
  return (
    <DayCard
      {...card}
      title={dotted(role === 'teacher' && request.studentName, card.title)}
    >
      {ongoing && request.note ? (
        <Text size="small">{request.note}</Text>
      ) : null}
      {ongoing && role === 'student' && (
        <StudentSteps key={request.id} request={request} />
      )}
      {ongoing && role === 'teacher' && (
        <TeacherSteps key={request.id} request={request} />
      )}
    </DayCard>
  );
}

const section = (heading: string, requests: SessionRequest[] = []) =>
  requests.length > 0 ? [{ id: heading, heading }, ...requests] : [];

export function MentoringScreen({ navigation }: ScreenProps<'Mentoring'>) {
  const { t, date } = useWords();
  const { id: memberId, role, manager } = useMember();
  const { timezone } = useBranch();
  const ongoing = useOngoingRequests();
  const past = usePastRequests();
  const { requested, confirmed } = ongoing;
  const [own, others] = partition(
    confirmed,
    ({ teacherId }) => teacherId === memberId,
  );
  const byDay = groupBy(own, request =>
    calendarDateAt(startOf(request), timezone),
  );
  const sections =
    role === 'teacher'
      ? [
          section(t('mentoring.incoming'), requested),
          ...Object.entries(byDay).map(([day, sessions]) =>
            section(dotted(t('mentoring.yourSessions'), date(day)), sessions),
          ),
          section(t('mentoring.othersSessions'), manager ? others : []),
        ]
      : [
          section(t('mentoring.status.confirmed'), confirmed),
          section(
            t('mentoring.openCount', {
              number: requested.length,
              max: MAX_OPEN_REQUESTS,
            }),
            requested,
          ),
        ];
  return (
    <AnswerSheets>
      <ListPage
        spaced
        header={<TitleBar title={t('mentoring.title')} />}
        banner={useOfflineBanner(ongoing)}
        top={role === 'parent' && <ChildSwitcher />}
        footer={
          role === 'student' && (
            <>
              {ongoing.offline && (
                <Notice tone="warning" text={t('mentoring.offline')} />
              )}
              <PillButton
                label={t('mentoring.new')}
                disabled={ongoing.offline}
                onPress={() => navigation.navigate('NewRequest')}
              />
            </>
          )
        }
        source={ongoing}
        items={uniqBy(
          [...sections.flat(), ...section(t('mentoring.past'), past.data)],
          ({ id }) => id,
        )}
        onEndReached={past.loadMore}
        empty={
          <EmptyState
            icon="graduation-cap"
            title={t('mentoring.empty')}
            hint={t(`mentoring.emptyHint.${role}`)}
          />
        }
        getItemType={item => ('heading' in item ? 'heading' : 'request')}
        renderItem={({ item }) =>
          'heading' in item ? (
            <SectionTitle>{item.heading}</SectionTitle>
          ) : (
            <RequestCard request={item} />
          )
        }
      />
    </AnswerSheets>
  );
}
