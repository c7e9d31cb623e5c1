import { useContext } from 'react';
import {
  clashOf,
  isCancellable,
  type SessionRequest,
} from '../../../domain/mentoring/model';
import {
  LinkButton,
  PillButton,
  Row,
  Stack,
  Tag,
  Text,
} from '../../components';
import {
  useBranch,
  useCall,
  useClock,
  useMember,
  useOffline,
  useOngoingRequests,
} from '../../hooks';
import { useWords } from '../../i18n';
import { AnswerContext } from './AnswerSheets';

function PreferredTime({
  request,
  at,
}: {
  request: SessionRequest;
  at: number;
}) {
  const { t, dateAndTime } = useWords();
  const { data = [], offline } = useOngoingRequests();
  const confirm = useCall('confirmSession');
  const time = dateAndTime(at, useBranch().timezone);
  const clash = clashOf(request, { at, teacherId: useMember().id }, data);
  const obstacle = useClock(now => now >= at) ? 'passed' : clash;
  return (
    <Row spread wrap>
      <Text>{time}</Text>
      {obstacle ? (
        <Tag label={t(`mentoring.obstacle.${obstacle}`)} tone="danger" />
      ) : (
        <LinkButton
          label={t('mentoring.confirm')}
          spoken={`${t('mentoring.confirm')} ${time}`}
          disabled={offline || confirm.busy}
          onPress={() => confirm.run({ requestId: request.id, at })}
        />
      )}
    </Row>
  );
}

export function TeacherSteps({ request }: { request: SessionRequest }) {
  const { t } = useWords();
  const offline = useOffline();
  const open = useContext(AnswerContext);
  const cancellable = useClock(now => isCancellable(request, now));
  const isOwn = useMember().id === request.teacherId;
  const isOpen = request.status === 'requested';
  return (
    <>
      {isOpen && (
        <Stack>
          {request.preferredSlots.map(at => (
            <PreferredTime key={at} request={request} at={at} />
          ))}
        </Stack>
      )}
      <Row wrap>
        {(isOpen || isOwn) && (
          <PillButton
            compact
            kind="outlined"
            label={t(isOpen ? 'mentoring.propose' : 'mentoring.reschedule')}
            disabled={offline}
            onPress={() => open({ request, kind: 'propose' })}
          />
        )}
        {cancellable && (
          <PillButton
            compact
            kind="danger"
            label={t(isOpen ? 'mentoring.decline' : 'mentoring.cancel')}
            disabled={offline}
            onPress={() => open({ request, kind: 'decline' })}
          />
        )}
      </Row>
    </>
  );
}
