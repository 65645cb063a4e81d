import { View } from 'react-native';
import { CORNER } from '../../constants/layout';
import { themedStyles, usePalette } from '../../context/Appearance';
import { Across, Down } from './Layout';
import { Text } from './Text';

/** A named figure over a bar filled to `share`, from 0 to 1. */
export function Meter({ name, value, share, tone = 'green', children }) {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone].mark;
  return (
    <Down gap="tight" accessible testID="meter">
      <Across spread wrap>
        <Text type="medium">{name}</Text>
        <Text type="strong">{value}</Text>
      </Across>
      <View style={styles.track}>
        <View style={[styles.track, { width: `${share * 100}%`, backgroundColor }]} />
      </View>
      {children}
    </Down>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: CORNER.round, backgroundColor: palette.control },
}));
