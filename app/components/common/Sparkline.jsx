import Svg, { Line, Polyline } from 'react-native-svg';
import { usePalette } from '../../context/Appearance';

const [WIDTH, HEIGHT, MARGIN] = [56, 24, 2];

/** A small curve of the first `values` of a series of some `length`. What has yet to come is left blank. */
export function Sparkline({ values, length, tone }) {
  const palette = usePalette();
  const most = Math.max(1, ...values);
  const floor = HEIGHT - MARGIN;
  const points = values.map((value, index) => [
    MARGIN + (index * (WIDTH - 2 * MARGIN)) / (length - 1),
    floor - (value / most) * (floor - MARGIN),
  ]);
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Line x1={MARGIN} x2={WIDTH - MARGIN} y1={floor} y2={floor} stroke={palette.border} />
      {values.length > 1 && (
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={palette[tone].mark}
          strokeWidth={1.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
