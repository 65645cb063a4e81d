import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useSelector } from 'react-redux';
import { withCrashBoundary } from '../components/screen/CrashBoundary';
import { usePalette } from '../context/Appearance';
import { useReducedMotion } from '../context/Motion';
import { Alerts } from '../screens/Alerts';
import { AuditLog } from '../screens/AuditLog';
import { AllSites } from '../screens/Dashboard/AllSites';
import { DispenserDetail } from '../screens/DispenserDetail';
import { DispenserEditor } from '../screens/DispenserEditor';
import { RefusedSales } from '../screens/RefusedSales';
import { ReportDetail } from '../screens/Reports/ReportDetail';
import { Settings } from '../screens/Settings';
import { PasswordEditor } from '../screens/Settings/PasswordEditor';
import { SignIn } from '../screens/SignIn';
import { EnterCode } from '../screens/SignIn/EnterCode';
import { ForgotPassword } from '../screens/SignIn/ForgotPassword';
import { SitesAdmin } from '../screens/SitesAdmin';
import { SiteDetail } from '../screens/SitesAdmin/SiteDetail';
import { SiteEditor } from '../screens/SitesAdmin/SiteEditor';
import { TransactionDetail } from '../screens/TransactionDetail';
import { UsersAdmin } from '../screens/UsersAdmin';
import { UserEditor } from '../screens/UsersAdmin/UserEditor';
import { linking } from './linking';
import { Tabs } from './Tabs';

const operator = {
  Tabs,
  AllSites,
  DispenserDetail,
  TransactionDetail,
  RefusedSales,
  Alerts,
  ReportDetail,
  Settings,
  PasswordEditor,
};
const SCREENS_BY_ROLE = {
  nobody: { SignIn, ForgotPassword, EnterCode },
  operator,
  admin: {
    ...operator,
    SitesAdmin,
    SiteDetail,
    SiteEditor,
    DispenserEditor,
    UsersAdmin,
    UserEditor,
    AuditLog,
  },
};

const WINDOW_TITLE = { formatter: () => 'Fuel Pump Monitoring' };
const recordId = ({ params }) => params?.id;

// Already so on a phone. In a browser it takes the hidden tabs out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const { Navigator, Screen } = createStackNavigator();

export function Screens() {
  const palette = usePalette();
  const reducedMotion = useReducedMotion();
  const role = useSelector((state) => state.session.user?.role ?? 'nobody');
  const dark = palette.scheme === 'dark';

  // A link that the app was opened with waits for the first sign-in. After a sign-out, the next user starts afresh.
  const [phase, setPhase] = useState('opened');
  if (phase === 'opened' && role !== 'nobody') setPhase('signed in');
  if (phase === 'signed in' && role === 'nobody') setPhase('signed out');

  return (
    <NavigationContainer
      linking={linking}
      documentTitle={WINDOW_TITLE}
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: palette.page } }}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      <Navigator
        UNSTABLE_routeNamesChangeBehavior={phase === 'signed out' ? 'firstMatch' : 'lastUnhandled'}
        screenLayout={withCrashBoundary}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...(reducedMotion && { animation: 'none' }) }}
      >
        {Object.entries(SCREENS_BY_ROLE[role]).map(([name, component]) => (
          <Screen key={name} name={name} component={component} getId={recordId} />
        ))}
      </Navigator>
    </NavigationContainer>
  );
}
