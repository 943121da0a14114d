import { useId, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { listGrowthPoints, type GrowthPlan } from '@/lib/domain/learn/growth';
import { formatCount } from '@/lib/domain/text';
import { useTheme } from '@/lib/theme';

import { useStyles } from './style';

const MIN_HEIGHT = 48;
const MAX_HEIGHT = 170;
// The rest of the screen. On a short phone the plot shrinks, so that the inputs stay in view.
const RESERVED_HEIGHT = 520;
const LINE_WIDTH = 3;
const DASHED_LINE = { strokeWidth: 2, strokeDasharray: '3 5', strokeLinecap: 'round' } as const;

interface PlotProps {
  plan: GrowthPlan;
  width: number;
  height: number;
}

function Plot({ plan, width, height }: PlotProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const points = listGrowthPoints(plan);
  const balances = points.map((point) => point.balance);
  const maxBalance = Math.max(...balances);

  // Inset by the line width, so that the line's ends are not clipped.
  function formatPolyline(amounts: number[]): string {
    const coordinates = amounts.map((amount, index) => [
      LINE_WIDTH + (index / (amounts.length - 1)) * (width - 2 * LINE_WIDTH),
      LINE_WIDTH + (1 - amount / maxBalance) * (height - 2 * LINE_WIDTH),
    ]);
    return coordinates.join(' ');
  }
  const balanceLine = formatPolyline(balances);
  const contributionsLine = formatPolyline(points.map((point) => point.contributedAmount));

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accentFill} stopOpacity={0.45} />
          <Stop offset="1" stopColor={colors.accentFill} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon
        points={`${balanceLine} ${width - LINE_WIDTH},${height - LINE_WIDTH}`}
        fill={`url(#${gradientId})`}
      />
      <Polyline
        points={contributionsLine}
        fill="none"
        stroke={colors.textSecondary}
        {...DASHED_LINE}
      />
      <Polyline
        points={balanceLine}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function listAxisLabels(years: number): string[] {
  const labelledYears = years % 2 === 0 ? [years / 2, years] : [years];
  return ['Now', ...labelledYears.map((yearCount) => formatCount(yearCount, 'year'))];
}

export function GrowthChart({ plan, summary }: { plan: GrowthPlan | null; summary: string }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { height: windowHeight } = useWindowDimensions();
  const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, windowHeight - RESERVED_HEIGHT));
  const axisLabels = plan ? listAxisLabels(plan.years) : ['Now'];

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View
        style={[{ height }, !plan && styles.emptyPlot]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {plan && width > 0 && <Plot plan={plan} width={width} height={height} />}
        {!plan && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} isCentered>
            {summary}
          </Text>
        )}
      </View>
      <Row isSpread>
        {axisLabels.map((label, index) => (
          <Text
            key={label}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            style={[
              styles.axisLabel,
              index === axisLabels.length - 1 && styles.lastAxisLabel,
              index === 0 && styles.firstAxisLabel,
            ]}
          >
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
}

export function ContributionsKey() {
  const { colors } = useTheme();
  return (
    <Svg width={21} height={4}>
      <Line x1={1} y1={2} x2={20} y2={2} stroke={colors.textSecondary} {...DASHED_LINE} />
    </Svg>
  );
}
