import { VictoryLine, VictoryScatter } from 'victory-native';
import { useColors } from '../../themes';
import { ChartFrame, type ChartProps } from './ChartFrame';

/** A line from 0 to 100, broken where there is no value. */
export function PercentChart(chart: ChartProps) {
  const { accent } = useColors();
  const line = { data: { stroke: accent, strokeWidth: 2 } };
  const dots = { data: { fill: accent } };
  return (
    <ChartFrame
      {...chart}
      height={104}
      ticks={[0, 100]}
      tickLabel={percent => `${percent}%`}
      renderMarks={data => {
        const known = data.filter(({ y }) => y !== null);
        return (
          known.length > 0 && [
            <VictoryLine key="line" data={data} style={line} />,
            <VictoryScatter key="dots" data={known} size={4} style={dots} />,
          ]
        );
      }}
    />
  );
}
