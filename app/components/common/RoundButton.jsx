import { View } from 'react-native';
import { CORNER, GAP, TOUCH_SIZE } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function RoundButton({ icon, tone = 'ink', badge = 0, ...props }) {
  const styles = useStyles();
  return (
    <Tappable style={styles.disc} {...props}>
      <Icon name={icon} tone={tone} size={20} />
      {badge > 0 && (
        <View style={styles.count}>
          <Text type="label" tone="onFill" allowFontScaling={false} numberOfLines={1}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: CORNER.round,
    backgroundColor: palette.control,
  },
  count: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: GAP.tight,
    borderRadius: CORNER.round,
    borderWidth: 2,
    borderColor: palette.page,
    backgroundColor: palette.red.text,
  },
}));
