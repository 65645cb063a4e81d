import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { withCrashBoundary } from '../components/screen/CrashBoundary';
import { TYPE } from '../constants/typography';
import { themedStyles, usePalette } from '../context/Appearance';
import { useAccountRefresh } from '../hooks/useAccountRefresh';
import { useAlertNotifications } from '../hooks/useAlertNotifications';
import { Dashboard } from '../screens/Dashboard';
import { Dispensers } from '../screens/Dispensers';
import { ForecourtMap } from '../screens/Map';
import { Reports } from '../screens/Reports';
import { Transactions } from '../screens/Transactions';

const BAR_HEIGHT = 62;
const TABS = [
  ['Dashboard', 'grid', Dashboard],
  ['Dispensers', 'droplet', Dispensers],
  ['Transactions', 'list', Transactions],
  ['Map', 'map', ForecourtMap],
  ['Reports', 'bar-chart-2', Reports],
];

const { Navigator, Screen } = createBottomTabNavigator();

export function Tabs() {
  const styles = useStyles();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  useAccountRefresh();
  useAlertNotifications();

  return (
    <Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenLayout={withCrashBoundary}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.green.text,
        tabBarInactiveTintColor: palette.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.word,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
      }}
    >
      {TABS.map(([name, icon, component]) => (
        <Screen
          key={name}
          name={name}
          component={component}
          options={{ tabBarIcon: ({ focused }) => <Icon name={icon} size={22} tone={focused ? 'green' : 'muted'} /> }}
        />
      ))}
    </Navigator>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { paddingTop: 4, borderTopWidth: 0, backgroundColor: palette.card, boxShadow: `0 -4px 12px ${palette.shadow}` },
  // Takes back the item's padding, which would cut "Transactions" short on a narrow phone.
  word: { ...TYPE.tab, marginHorizontal: -8, maxWidth: 96 },
}));
