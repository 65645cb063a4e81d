import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TYPE } from '../../constants/typography';
import { usePalette } from '../../context/Appearance';
import { formatAxis } from '../../utils/figures';

/** Measures the room for a chart, and calls `children` with the props that all our charts share. */
export function ChartFrame({ height = 200, children, ...props }) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const theme = {
    background: palette.card,
    plotBackground: palette.card,
    grid: palette.hairline,
    axis: palette.border,
    text: palette.ink,
    mutedText: palette.muted,
    series: [palette.green.mark],
    typography: { fontFamily: TYPE.caption.fontFamily, axisLabelSize: 11 },
  };

  return (
    <View
      style={[styles.room, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      {...props}
    >
      <View aria-hidden>
        {width > 0 &&
          children({
            width,
            height,
            theme,
            legend: false,
            showHorizontalGridLines: true,
            formatYLabel: formatAxis,
          })}
      </View>
    </View>
  );
}

/** A y axis from zero that still has a range when every value is zero. */
export const axisFromZero = (values) => ({ min: 0, max: Math.max(4, ...values), nice: true });

const styles = StyleSheet.create({ room: { overflow: 'hidden' } });
