import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { CORNER, GAP } from '../../../constants/layout';
import { themedStyles, usePalette } from '../../../context/Appearance';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';

/** For `memo`: each refresh makes every pin anew, though few of them change. */
export const showsSamePin = ({ pin: before, ...others }, { pin: after, ...newOthers }) =>
  shallowEqual(before, after) && shallowEqual(others, newOthers);

/** A pin's face. It is our own view because Android's stock marker cannot be grey. */
export function Pin({ pin: { icon, tone, text } }) {
  const styles = useStyles();
  return (
    <View testID="pin" collapsable={false} style={[styles.face, { backgroundColor: usePalette()[tone].text }]}>
      <Icon name={icon} tone="onFill" size={14} />
      {text && (
        <Text type="label" tone="onFill" allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  face: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.tight,
    paddingHorizontal: GAP.small,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: palette.card,
  },
}));
