import { createContext, useState, type ReactNode } from 'react';
import type { SessionRequest } from '../../../domain/mentoring/model';
import {
  DateTimeField,
  ReasonSheet,
  Sheet,
  SubmitButton,
  Text,
} from '../../components';
import { useCallForm, useRequestWords } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';

interface Answer {
  request: SessionRequest;
  kind: 'propose' | 'decline';
}

type AnswerSheetProps = Answer & { onClose(): void };

function ProposeSheet({ request, onClose }: AnswerSheetProps) {
  const { t } = useWords();
  const { date, title } = useRequestWords(request);
  const form = useCallForm(
    'proposeTime',
    { requestId: request.id, date, time: '' },
    onClose,
  );
  return (
    <Sheet title={dotted(request.studentName, title)} onClose={onClose}>
      <Text tone="muted">{t('mentoring.proposeIntro')}</Text>
      <DateTimeField
        {...form.field('date')}
        mode="date"
        label={t('common.date')}
      />
      <DateTimeField
        {...form.field('time')}
        mode="time"
        label={t('common.time')}
      />
      <SubmitButton form={form} label={t('mentoring.sendProposal')} />
    </Sheet>
  );
}

function DeclineSheet({ request, onClose }: AnswerSheetProps) {
  const { t } = useWords();
  const { title, detail } = useRequestWords(request);
  const form = useCallForm(
    'declineSession',
    { requestId: request.id, reason: '' },
    onClose,
  );
  return (
    <ReasonSheet
      title={dotted(request.studentName, title)}
      intro={detail}
      action={t(
        request.status === 'requested'
          ? 'mentoring.decline'
          : 'mentoring.cancel',
      )}
      form={form}
      onClose={onClose}
    />
  );
}

export const AnswerContext = createContext<(answer: Answer) => void>(() => {});

/** Holds a teacher's sheets above the list, whose rows may move while one is being filled in. */
export function AnswerSheets({ children }: { children: ReactNode }) {
  const [answer, setAnswer] = useState<Answer | null>(null);
  const Open = answer?.kind === 'propose' ? ProposeSheet : DeclineSheet;
  return (
    <AnswerContext value={setAnswer}>
      {children}
      {answer && <Open {...answer} onClose={() => setAnswer(null)} />}
    </AnswerContext>
  );
}
