import { View } from 'react-native';
import { GAP } from '../../../constants/layout';
import { themedStyles } from '../../../context/Appearance';
import { formatNumber } from '../../../utils/figures';
import { metresPerPoint } from '../../../utils/geo';
import { Text } from '../../common/Text';

const LONGEST_POINTS = 110;

/** A bar as long as a round distance at the middle of the view. */
export function ScaleBar({ camera }) {
  const styles = useStyles();
  const most = metresPerPoint(camera) * LONGEST_POINTS;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * [5, 2, 1].find((step) => step * power <= most);
  return (
    <View testID="map-scale" style={styles.corner}>
      <Text type="caption" allowFontScaling={false}>
        {metres < 1000 ? `${metres} m` : `${formatNumber(metres / 1000)} km`}
      </Text>
      <View style={[styles.bar, { width: metres / metresPerPoint(camera) }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  corner: { position: 'absolute', left: GAP.medium, bottom: GAP.medium, pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: palette.ink },
}));
