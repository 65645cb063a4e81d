import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle } from 'react-native-svg';
import { axisFromZero, ChartFrame } from '../../components/common/ChartFrame';
import { usePalette } from '../../context/Appearance';
import { formatHour } from '../../utils/times';
import { linesFor } from './HourlyLines';
import { chartPoints, LAST_HOUR, withinDay } from './hours';

// chart-kit leaves 10 before the y labels, 8 after them and 18 on the right.
const Y_LABEL_WIDTH = 24;
const PLOT_LEFT = 10 + Y_LABEL_WIDTH + 8;
const PLOT_RIGHT = 18;

const HEIGHT = 148;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

// chart-kit's own scrubbing claims every touch, which would trap the page. These leave a vertical drag to the scroll.
function tapOrSideDrag(width, onPick) {
  const pick = ({ x }) =>
    onPick(withinDay(Math.round(((x - PLOT_LEFT) / (width - PLOT_LEFT - PLOT_RIGHT)) * LAST_HOUR)));
  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .withTestId('hour-drag')
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onStart(pick)
      .onUpdate(pick),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(10)
      .onEnd((touch, tapped) => tapped && pick(touch)),
  );
}

/** The day's line chart. To a screen reader or a keyboard it is a slider over the hours. */
export function HourlyChart({ hours, hour, summary, hourText, onPick }) {
  const palette = usePalette();
  const points = chartPoints(hours);
  const step = (action) => action in STEPS && onPick(withinDay(hour + STEPS[action]));

  const lastDrawn = points.findLast(({ day }) => day !== null)?.hour;
  const endOfLine = ({ seriesKey, dataIndex, x, y }) =>
    seriesKey === 'day' &&
    dataIndex === lastDrawn && (
      <Circle testID={`line-ends-${lastDrawn}`} cx={x} cy={y} r={3.5} fill={palette.green.mark} />
    );

  return (
    <ChartFrame
      height={HEIGHT}
      accessible
      focusable
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={LAST_HOUR}
      aria-valuenow={hour}
      aria-valuetext={hourText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
    >
      {(frame) => (
        <>
          <LineChart
            {...frame}
            data={points}
            xKey="hour"
            series={Object.values(linesFor(palette))}
            curve="monotone"
            yDomain={axisFromZero(points.flatMap(({ day, lastWeek }) => [day, lastWeek]))}
            yAxisLabelWidth={Y_LABEL_WIDTH}
            labelStrategy="show"
            formatXLabel={(label) => (label % 6 === 0 ? formatHour(label) : '')}
            renderDot={endOfLine}
            selectedIndex={hour}
            activeDot={{ radius: 4.5, fill: 'background', stroke: 'series', strokeWidth: 2.5 }}
            crosshair={{ color: palette.muted, opacity: 0.5 }}
          />
          <GestureDetector gesture={tapOrSideDrag(frame.width, onPick)} touchAction="pan-y">
            <View style={StyleSheet.absoluteFill} />
          </GestureDetector>
        </>
      )}
    </ChartFrame>
  );
}
