import {
  isCancellable,
  type SessionRequest,
} from '../../../domain/mentoring/model';
import { PillButton, Row, Text, useConfirm } from '../../components';
import { useCall, useClock, useOffline } from '../../hooks';
import { useWords } from '../../i18n';

export function StudentSteps({ request }: { request: SessionRequest }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const offline = useOffline();
  const answer = useCall('answerProposal');
  const cancel = useCall('cancelSession');
  const cancellable = useClock(now => isCancellable(request, now));
  const { id: requestId, proposal, status } = request;
  const action = t(
    status === 'requested' ? 'mentoring.withdraw' : 'mentoring.cancel',
  );
  return (
    <Row wrap>
      {proposal &&
        [true, false].map(accept => (
          <PillButton
            key={String(accept)}
            compact
            kind={accept ? 'filled' : 'outlined'}
            label={t(accept ? 'mentoring.accept' : 'mentoring.turnDown')}
            disabled={offline || answer.busy}
            onPress={() => answer.run({ requestId, at: proposal.at, accept })}
          />
        ))}
      {cancellable ? (
        <PillButton
          compact
          kind="outlined"
          label={action}
          disabled={offline}
          busy={cancel.busy}
          onPress={() =>
            confirm({
              title: request.subject,
              body: t('mentoring.cancelBody'),
              action,
              onConfirm: () => cancel.run({ requestId }),
            })
          }
        />
      ) : (
        <Text size="small" tone="muted">
          {t('errors.tooLateToCancel')}
        </Text>
      )}
    </Row>
  );
}
