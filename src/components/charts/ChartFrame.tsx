import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VictoryAxis, VictoryChart } from 'victory-native';
import { fontFamily, space, textSize, useColors } from '../../themes';

export interface ChartPoint {
  label: string;
  /** Null leaves a gap. */
  value: number | null;
  /** The point in words, for screen readers. */
  spoken: string;
}

export interface ChartProps {
  title: string;
  points: ChartPoint[];
}

interface ChartFrameProps extends ChartProps {
  height: number;
  /** The values that get a line, from 0 to the top. */
  ticks: number[];
  tickLabel(value: number): string;
  renderMarks(
    data: { x: number; y: number | null }[],
    slotWidth: number,
  ): ReactNode;
}

const PADDING = { top: space.sm, bottom: space.xl, left: 48, right: space.xs };
const MAX_LABELS = 8;

/** The axes and the spoken text that every chart shares. */
export function ChartFrame({
  title,
  points,
  height,
  ticks,
  tickLabel,
  renderMarks,
}: ChartFrameProps) {
  const { muted, line } = useColors();
  const [width, setWidth] = useState(0);
  const axis = {
    axis: { stroke: 'none' },
    tickLabels: {
      fill: muted,
      fontFamily: fontFamily.regular,
      fontSize: textSize.tiny,
      padding: 6,
    },
  };
  const spoken = points.filter(({ value }) => value).map(point => point.spoken);
  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...spoken].join(', ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <View aria-hidden style={styles.drawing}>
          <VictoryChart
            width={width}
            height={height}
            padding={PADDING}
            domain={{ x: [0.5, points.length + 0.5], y: [0, ticks.at(-1)!] }}
          >
            <VictoryAxis
              style={axis}
              tickValues={range(
                1,
                points.length + 1,
                Math.ceil(points.length / MAX_LABELS),
              )}
              tickFormat={(x: number) => points[x - 1]?.label ?? ''}
            />
            <VictoryAxis
              dependentAxis
              crossAxis={false}
              style={{ ...axis, grid: { stroke: line } }}
              tickValues={ticks}
              tickFormat={tickLabel}
            />
            {renderMarks(
              points.map(({ value }, index) => ({ x: index + 1, y: value })),
              (width - PADDING.left - PADDING.right) / points.length,
            )}
          </VictoryChart>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Victory would take the touches that should scroll the page.
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
