import { Chips, Stepper } from '../../components';
import { PERIOD_UNITS, type Period } from '../../hooks';
import { useWords } from '../../i18n';

export function UnitSwitch({ period }: { period: Period }) {
  const { t } = useWords();
  return (
    <Chips
      joined
      label={t('stats.period')}
      options={PERIOD_UNITS.map(value => ({
        value,
        label: t(`stats.${value}`),
      }))}
      value={period.unit}
      onChange={unit => period.setUnit(unit)}
    />
  );
}

export function PeriodStepper({ period }: { period: Period }) {
  const { dateRange } = useWords();
  return (
    <Stepper
      label={dateRange(period.dates)}
      unit={period.unit}
      atEnd={period.isCurrent}
      onStep={period.step}
    />
  );
}
