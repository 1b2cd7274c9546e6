import { useThemeColors } from '@core/theme';
import { Card, Text } from '@shared/components';
import { formatCount } from '@shared/format';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { formatLocalDate, getWeekDate, listRecentWorkTimes } from '../domain';
import { useWeeklyTotals } from '../hooks/use-history';
import { useToday } from '../hooks/use-today';

const WEEK_COUNT = 8;
const BAR_GAP = 8;
/** The screen margins plus the card's padding and border, on both sides. */
const HORIZONTAL_INSET = 66;
const MIN_AXIS_MINUTES = 10;
/** Leaves room for the label above the highest bar. */
const AXIS_HEADROOM_FACTOR = 1.2;

export function WorkTimeChart(): ReactNode {
  const colors = useThemeColors();
  const chartWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const { data: allWeeks = [] } = useWeeklyTotals();
  const weeks = listRecentWorkTimes(allWeeks, useToday(), WEEK_COUNT).map((week) => ({
    startDate: formatLocalDate(getWeekDate(week.weekIndex), { month: 'short', day: 'numeric' }),
    minutes: Math.round(week.workSec / 60),
  }));
  const bars = weeks.map(({ minutes }, barIndex) => ({
    value: minutes,
    frontColor: barIndex === WEEK_COUNT - 1 ? colors.accent : colors.figureFar,
    topLabelComponent: () =>
      minutes > 0 && (
        <Text variant="chip" maxFontSizeMultiplier={1}>
          {minutes}
        </Text>
      ),
  }));
  const description = weeks
    .map(({ startDate, minutes }) => `Week of ${startDate}: ${formatCount(minutes, 'minute')}`)
    .join('. ');

  return (
    <Card className="gap-1">
      <Text variant="label">Minutes of work per week</Text>
      <View accessible role="img" aria-label={description}>
        <BarChart
          data={bars}
          width={chartWidth}
          height={110}
          maxValue={
            Math.max(MIN_AXIS_MINUTES, ...weeks.map((week) => week.minutes)) * AXIS_HEADROOM_FACTOR
          }
          barWidth={(chartWidth - BAR_GAP * (WEEK_COUNT - 1)) / WEEK_COUNT}
          barBorderRadius={8}
          minHeight={3}
          spacing={BAR_GAP}
          initialSpacing={0}
          endSpacing={0}
          yAxisLabelWidth={0}
          xAxisLabelsHeight={0}
          hideAxesAndRules
          disableScroll
          disablePress
        />
      </View>
      <View aria-hidden className="flex-row justify-between">
        <Text variant="secondary">{weeks[0]?.startDate}</Text>
        <Text variant="secondary">This week</Text>
      </View>
    </Card>
  );
}
