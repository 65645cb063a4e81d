import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CENTRED_COLUMN, GAP, TOUCH_SIZE } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { Icon } from './Icon';
import { Across, Down } from './Layout';
import { SlowMark, StaleBanner } from './LoadStates';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** The frame of a tab: a large title with round `actions`, then `filters`. `live` is the reading that it shows. */
export function TabScreen({ title, subtitle, actions, filters, live, wide = false, children }) {
  const styles = useStyles();
  const column = !wide && CENTRED_COLUMN;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
      <View style={[styles.tabBand, column]}>
        <Across>
          <Down fill>
            <Across gap="tight">
              <Text type="title" role="heading" aria-level={1} numberOfLines={1} adjustsFontSizeToFit>
                {title}
              </Text>
              <SlowMark live={live} />
            </Across>
            <Text tone="muted" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          </Down>
          {actions}
        </Across>
        {filters}
      </View>
      <StaleBanner live={live} style={column} />
      {children}
    </SafeAreaView>
  );
}

/** The frame of a screen opened from another: a back arrow and a centred title. */
export function DetailScreen({ title, live, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <SafeAreaView style={styles.page}>
      <Across style={styles.detailBand}>
        <Tappable label="Back" onPress={navigation.goBack} style={styles.corner}>
          <Icon name="arrow-left" tone="ink" size={22} />
        </Tappable>
        <Down fill>
          <Text type="heading" align="center" role="heading" aria-level={1} numberOfLines={2}>
            {title}
          </Text>
        </Down>
        <View style={styles.corner}>
          <SlowMark live={live} />
        </View>
      </Across>
      <StaleBanner live={live} style={CENTRED_COLUMN} />
      {children}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  tabBand: {
    gap: GAP.tight,
    paddingHorizontal: GAP.gutter,
    paddingTop: GAP.medium,
    paddingBottom: GAP.tight,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  detailBand: { padding: GAP.small, borderBottomWidth: 1, borderBottomColor: palette.hairline },
  corner: { width: TOUCH_SIZE, alignItems: 'center' },
}));
