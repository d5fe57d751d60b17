import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Rect, Text } from 'react-native-svg';

import { percent } from '@/components/ui/Bar';
import { Spread } from '@/components/ui/Card';
import { Copy } from '@/components/ui/Copy';
import { FONTS } from '@/constants/fonts';
import { usePalette } from '@/hooks/usePalette';

const HEIGHT = 140;
const MARGIN = 8;
const AXIS_WIDTH = 32;

export const SCORE_TICKS = [20, 40, 60, 80, 100];

interface TrendLineProps {
  /** `x` runs from 0 at the left to 1 at the right, and `y` is in the unit of `ticks`. */
  points: readonly { x: number; y: number }[];
  /** Rising values. The first and last bound the chart. */
  ticks: readonly number[];
  unit: string;
  from: string;
  to: string;
  band?: readonly [low: number, high: number];
  /** What the chart shows, in words. */
  summary: string;
}

export function TrendLine({ points, ticks, unit, from, to, band, summary }: TrendLineProps): ReactNode {
  const palette = usePalette();
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const top = (value: number): number => MARGIN + ((high - value) / (high - low)) * (HEIGHT - 2 * MARGIN);
  const spots = points.map(({ x, y }) => ({ cx: percent(0.02 + x * 0.96), cy: top(y) }));
  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={`Chart of ${unit}, ${from} to ${to}`}
        className="gap-1 rounded-lg bg-inset p-3"
      >
        <Copy kind="tag" ink="muted">
          {unit}
        </Copy>
        <View className="flex-row">
          <Svg width={AXIS_WIDTH} height={HEIGHT}>
            {ticks.map((tick) => (
              <Text
                key={tick}
                x={AXIS_WIDTH - 6}
                y={top(tick) + 4}
                textAnchor="end"
                fontSize={12}
                fontFamily={FONTS.regular}
                fill={palette.muted}
              >
                {tick}
              </Text>
            ))}
          </Svg>
          <View className="flex-1">
            <Svg width="100%" height={HEIGHT}>
              {band && (
                <Rect
                  width="100%"
                  y={top(band[1])}
                  height={top(band[0]) - top(band[1])}
                  fill={palette['success-tint']}
                />
              )}
              {ticks.map((tick) => (
                <Line key={tick} x2="100%" y1={top(tick)} y2={top(tick)} stroke={palette.divider} />
              ))}
              {spots.slice(1).map(({ cx, cy }, index) => (
                <Line
                  key={index}
                  x1={spots[index]?.cx}
                  y1={spots[index]?.cy}
                  x2={cx}
                  y2={cy}
                  stroke={palette.primary}
                  strokeWidth={2}
                />
              ))}
              {spots.map((spot, index) => (
                <Circle key={index} {...spot} r={3} fill={palette.primary} />
              ))}
            </Svg>
            <Spread>
              {[from, to].map((label, index) => (
                <Copy key={index} kind="caption" ink="muted">
                  {label}
                </Copy>
              ))}
            </Spread>
          </View>
        </View>
      </View>
      <Copy kind="detail" ink="muted">
        {summary}
      </Copy>
    </View>
  );
}
