import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CENTRED_COLUMN, GAP, TOUCH_SIZE } from '../../constants/layout';
import { themedStyles } from '../../context/Appearance';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { AlertBell, LiveAlertBell } from './AlertBell';
import { RefreshSpinner, StaleBanner } from './LoadStates';

/**
 * The frame of a tab: a large title with the bell and round `actions`, then `filters`. `live` is the reading that it
 * shows. A tab whose reading has the bell's counts passes `alertCounts`, which saves a request.
 */
export function TabScreen({ title, subtitle, actions, filters, live, alertCounts, wide = false, children }) {
  const styles = useStyles();
  const column = !wide && CENTRED_COLUMN;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
      <View style={[styles.tabBand, column]}>
        <Row>
          <Column fill>
            <Row gap="tight">
              <Text type="title" role="heading" aria-level={1} numberOfLines={1} adjustsFontSizeToFit>
                {title}
              </Text>
              <RefreshSpinner live={live} />
            </Row>
            <Text tone="muted" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          </Column>
          {alertCounts ? <AlertBell {...alertCounts} /> : <LiveAlertBell />}
          {actions}
        </Row>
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
  const goBack = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace(navigation.getState().routeNames[0]);
  return (
    <SafeAreaView style={styles.page}>
      <Row style={styles.detailBand}>
        <Tappable label="Back" onPress={goBack} style={styles.corner}>
          <Icon name="arrow-left" tone="ink" size={22} />
        </Tappable>
        <Column fill>
          <Text type="heading" align="center" role="heading" aria-level={1} numberOfLines={2}>
            {title}
          </Text>
        </Column>
        <View style={styles.corner}>
          <RefreshSpinner live={live} />
        </View>
      </Row>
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
