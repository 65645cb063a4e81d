import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector, useStore } from 'react-redux';
import { ICON_FONT } from './components/common/Icon';
import { FONT_FILES } from './constants/typography';
import { AppearanceProvider } from './context/Appearance';
import { MotionProvider } from './context/Motion';
import { Screens } from './navigation/Screens';
import { listenToDevice } from './store/activity';

/** Draws nothing, which leaves the splash screen up, until the fonts and the stored session are in. */
function WhenReady({ children }) {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const store = useStore();
  const restored = useSelector((state) => state.activity.ready);
  const foreground = useSelector((state) => state.activity.foreground);
  useEffect(() => {
    store.restore();
  }, [store, foreground]);
  return restored && (fontsLoaded || fontError) ? children : null;
}

export function App({ store }) {
  useEffect(() => listenToDevice(store), [store]);
  return (
    <Provider store={store}>
      <WhenReady>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <AppearanceProvider>
              <MotionProvider>
                <Screens />
              </MotionProvider>
            </AppearanceProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </WhenReady>
    </Provider>
  );
}
