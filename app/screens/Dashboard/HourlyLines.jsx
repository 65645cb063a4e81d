// The chart's three lines, and the key that explains them.
import Svg, { Circle, Line } from 'react-native-svg';
import { Row } from '../../components/common/Layout';
import { Text } from '../../components/common/Text';
import { CORNER, GAP } from '../../constants/layout';
import { themedStyles, usePalette } from '../../context/Appearance';

export const linesFor = ({ green, muted }) => ({
  lastWeek: { yKey: 'lastWeek', color: muted, strokeWidth: 1.5, strokeDasharray: [5, 5] },
  partial: {
    yKey: 'partial',
    color: green.mark,
    strokeWidth: 2,
    strokeDasharray: [0.5, 4],
    area: true,
    areaFill: { fromOpacity: 0.12, toOpacity: 0.02 },
  },
  finished: {
    yKey: 'finished',
    color: green.mark,
    strokeWidth: 2.5,
    area: true,
    areaFill: { fromOpacity: 0.4, toOpacity: 0.08 },
  },
});

export function PartialRing({ x, y }) {
  const palette = usePalette();
  return <Circle cx={x} cy={y} r={3} fill={palette.card} stroke={palette.green.mark} strokeWidth={1.5} />;
}

function KeyPill({ word, line: { color, strokeWidth, strokeDasharray }, children }) {
  return (
    <Row gap="tight" style={useStyles().pill}>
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
        {children}
      </Svg>
      <Text type="label" tone="muted">
        {word}
      </Text>
    </Row>
  );
}

export function HourlyKey({ day, lastWeek }) {
  const lines = linesFor(usePalette());
  return (
    <Row wrap gap="tight" style={useStyles().key}>
      <KeyPill word={day} line={lines.finished} />
      <KeyPill word="Partial" line={lines.partial}>
        <PartialRing x={9} y={5} />
      </KeyPill>
      {lastWeek && <KeyPill word="Last week" line={lines.lastWeek} />}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  key: { justifyContent: 'center' },
  pill: {
    paddingHorizontal: GAP.small,
    paddingVertical: GAP.tight,
    borderRadius: CORNER.round,
    backgroundColor: palette.panel,
  },
}));
