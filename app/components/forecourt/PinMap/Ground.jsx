import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../../context/Appearance';
import { worldWidthAt } from '../../../utils/geo';
import { countriesWithin, SQUARE, toSquare } from './countries';

// The outlines are good to a few kilometres. Any closer, they would put a coastal station in the sea.
const LAST_OUTLINE_ZOOM = 10;
const RULING_POINTS = 48;

function Countries({ size, box, zoom, scale }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size.width} height={size.height} viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
      <Rect {...box} fill={palette.sea} />
      {[-SQUARE, 0, SQUARE].map((shift) => (
        <G
          key={shift}
          transform={`translate(${shift} 0)`}
          fill={palette.panel}
          stroke={palette.grey.mark}
          strokeWidth={0.7 / scale}
          strokeLinejoin="round"
        >
          {countriesWithin({ ...box, x: box.x - shift }, zoom).map(({ name, outline }) => (
            <Path key={name} testID={`country-${name}`} d={outline()} />
          ))}
        </G>
      ))}
    </Svg>
  );
}

/** Lines fixed to the ground, so that a pan can be seen where there is no outline. */
function Ruling({ size: { width, height }, box, scale }) {
  const lines = (start, length, line) =>
    Array.from({ length: Math.ceil(length / RULING_POINTS) + 1 }, (_, index) =>
      line(index * RULING_POINTS - ((start * scale) % RULING_POINTS)),
    ).join('');
  const path = lines(box.x, width, (x) => `M${x} 0V${height}`) + lines(box.y, height, (y) => `M0 ${y}H${width}`);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={path} stroke={usePalette().border} />
    </Svg>
  );
}

/** What lies under the pins of the outline map. */
export const Ground = memo(function Ground({ camera: { lat, lng, zoom }, size }) {
  const scale = worldWidthAt(zoom) / SQUARE;
  const [x, y] = toSquare([lng, lat]);
  const [width, height] = [size.width / scale, size.height / scale];
  const box = { x: x - width / 2, y: y - height / 2, width, height };
  const Drawing = zoom > LAST_OUTLINE_ZOOM ? Ruling : Countries;
  return <Drawing {...{ size, box, zoom, scale }} />;
});
