import { createContext, useContext, useState, type ReactNode } from 'react';
import { useWords } from '../../i18n';
import { PillButton } from '../buttons/PillButton';
import { Text } from '../texts/Text';
import { Sheet } from './Sheet';

export interface Question {
  title: string;
  body: string;
  /** The words on the button that goes ahead. */
  action: string;
  /** True when going ahead destroys nothing. */
  safe?: boolean;
  onConfirm(): void;
}

const ConfirmContext = createContext<(question: Question | null) => void>(
  () => {},
);

/** Gives a function that asks before something is done. Null takes the question back. */
export const useConfirm = () => useContext(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useWords();
  const [question, setQuestion] = useState<Question | null>(null);
  const close = () => setQuestion(null);
  return (
    <ConfirmContext value={setQuestion}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={close}>
          <Text tone="muted">{question.body}</Text>
          <PillButton
            kind={question.safe ? 'filled' : 'danger'}
            label={question.action}
            onPress={() => {
              close();
              question.onConfirm();
            }}
          />
          <PillButton
            kind="outlined"
            label={t('common.notNow')}
            onPress={close}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
