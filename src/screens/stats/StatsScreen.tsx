import { TabHeader } from '../../components';
import { usePeriod } from '../../hooks';
import { useWords } from '../../i18n';
import { UnitSwitch } from './PeriodControls';
import { StatsPage } from './StatsPage';

export function StatsScreen() {
  const { t } = useWords();
  const period = usePeriod();
  return (
    <StatsPage
      period={period}
      header={
        <TabHeader title={t('tabs.Stats')}>
          <UnitSwitch period={period} />
        </TabHeader>
      }
    />
  );
}
