// The chart's two lines, and the key that explains them.
import Svg, { Line } from 'react-native-svg';
import { Row } from '../../components/common/Layout';
import { Text } from '../../components/common/Text';
import { usePalette } from '../../context/Appearance';

export const linesFor = ({ green, muted }) => ({
  lastWeek: { yKey: 'lastWeek', color: muted, strokeWidth: 1.5, strokeDasharray: [5, 5] },
  day: {
    yKey: 'day',
    color: green.mark,
    strokeWidth: 2.5,
    area: true,
    areaFill: { fromOpacity: 0.4, toOpacity: 0.08 },
  },
});

function KeyEntry({ word, line: { color, strokeWidth, strokeDasharray } }) {
  return (
    <Row gap="tight">
      <Svg width={18} height={10} aria-hidden>
        <Line
          x1={1.5}
          x2={16.5}
          y1={5}
          y2={5}
          stroke={color}
          strokeWidth={strokeWidth}
          strokeDasharray={strokeDasharray}
          strokeLinecap="round"
        />
      </Svg>
      <Text type="caption" tone="muted">
        {word}
      </Text>
    </Row>
  );
}

export function HourlyKey({ day, before, note }) {
  const lines = linesFor(usePalette());
  return (
    <Row spread wrap>
      <Row wrap gap="medium">
        <KeyEntry word={day} line={lines.day} />
        {before && <KeyEntry word={before} line={lines.lastWeek} />}
      </Row>
      {note && (
        <Text type="caption" tone="muted">
          {note}
        </Text>
      )}
    </Row>
  );
}
