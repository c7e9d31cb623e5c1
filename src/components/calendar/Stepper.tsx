import { useWords } from '../../i18n';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Stack';
import { Text } from '../texts/Text';

interface StepperProps {
  label: string;
  unit: 'day' | 'week' | 'month';
  atEnd?: boolean;
  onStep(steps: number): void;
}

/** A day, week or month between arrows. */
export function Stepper({ label, unit, atEnd, onStep }: StepperProps) {
  const { t } = useWords();
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t(`previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <Text weight="medium" aria-live="polite" centered fill>
        {label}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t(`next.${unit}`)}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
