import { VictoryBar } from 'victory-native';
import { useWords } from '../../i18n';
import { useColors } from '../../themes';
import { ChartFrame, type ChartProps } from './ChartFrame';

/** Bars of study minutes. */
export function MinutesChart(chart: ChartProps) {
  const { t } = useWords();
  const bars = { data: { fill: useColors().accentFill } };
  const most = Math.max(...chart.points.map(({ value }) => value ?? 0));
  const top = most <= 60 ? 60 : Math.ceil(most / 120) * 120;
  return (
    <ChartFrame
      {...chart}
      height={150}
      ticks={[0, top / 2, top]}
      tickLabel={minutes =>
        top === 60
          ? t('common.minutes', { minutes })
          : t('common.hours', { hours: minutes / 60 })
      }
      renderMarks={(data, slotWidth) =>
        most > 0 && (
          <VictoryBar
            data={data.filter(({ y }) => y)}
            barWidth={0.58 * slotWidth}
            cornerRadius={{ top: 3 }}
            style={bars}
          />
        )
      }
    />
  );
}
