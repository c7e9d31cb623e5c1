import { useState } from 'react';
import type { DailyStat, Span } from '../../../domain/attendance/model';
import type { CallInput } from '../../../domain/calls';
import { clockTimeAt } from '../../../domain/common/calendar';
import {
  LinkButton,
  Notice,
  PillButton,
  Row,
  Sheet,
  Text,
} from '../../components';
import { useBranch } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';
import { CorrectionForm } from './CorrectionForm';

interface CorrectionSheetProps {
  day: Pick<
    DailyStat,
    'studentId' | 'studentName' | 'date' | 'sessions' | 'doubts'
  >;
  onClose(): void;
}

/** Lists what can be done to a day, then takes the times and the reason. */
export function CorrectionSheet({ day, onClose }: CorrectionSheetProps) {
  const { t, date, timeSpan } = useWords();
  const { timezone } = useBranch();
  const [wish, setWish] = useState<CallInput<'correctDay'> | null>(null);
  const time = (at?: number | null) => (at ? clockTimeAt(at, timezone) : '');
  const strayExit = day.doubts.find(({ kind }) => kind === 'noEntry');
  const begin = (kind: CallInput<'correctDay'>['kind'], session?: Span) =>
    setWish({
      studentId: day.studentId,
      date: day.date,
      kind,
      session,
      inTime: time(session?.inAt),
      outTime: time(session ? session.outAt : strayExit?.at),
      reason: '',
    });
  return (
    <Sheet
      title={dotted(day.studentName, date(day.date))}

      onClose={onClose}
    >
      {wish ? (
        <CorrectionForm
          wish={wish}
          onBack={() => setWish(null)}
          onDone={onClose}
        />
      ) : (
        <>
          {day.doubts.slice(0, 5).map(({ kind, at }) => (
            <Notice
              key={kind + at}
              tone="warning"
              text={t(`corrections.doubt.${kind}`, { time: time(at) })}
            />
          ))}
          {day.sessions.map((session, index) => {
            const span = timeSpan(session.inAt, session.outAt, timezone);
            return (
              <Row key={index} gap="lg">
                <Text weight="medium" fill>
                  {span}
                </Text>
                {(['change', 'void'] as const).map(kind => (
                  <LinkButton
                    key={kind}
                    label={t(`corrections.${kind}`)}
                    spoken={`${t(`corrections.${kind}`)} ${span}`}
                    tone={kind === 'void' ? 'danger' : 'accent'}
                    onPress={() => begin(kind, session)}
                  />
                ))}
              </Row>
            );
          })}
          <PillButton
            kind="outlined"
            icon="plus"
            label={t('corrections.add')}
            onPress={() => begin('add')}
          />
          {day.doubts.length > 0 && (
            <PillButton
              label={t('corrections.confirm')}
              onPress={() => begin('confirm')}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
