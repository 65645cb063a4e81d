import { View } from 'react-native';
import { CORNER } from '../../constants/layout';
import { themedStyles, usePalette } from '../../context/Appearance';
import { Row, Column } from './Layout';
import { Text } from './Text';

/** A named figure over a bar filled to `share`, from 0 to 1. */
export function ProgressRow({ name, value, share, tone = 'green', children }) {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone].mark;
  return (
    <Column gap="tight" accessible testID="meter">
      <Row spread wrap>
        <Text type="medium">{name}</Text>
        <Text type="strong">{value}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.track, { width: `${share * 100}%`, backgroundColor }]} />
      </View>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: CORNER.round, backgroundColor: palette.control },
}));
