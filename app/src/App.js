import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Fragment, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Icon } from './components/Icon';
import { AccountCache } from './context/AccountCache';
import { DialogHost } from './context/DialogHost';
import { ErrorBoundary } from './context/ErrorBoundary';
import { RuntimeContext } from './context/runtime';
import { ToastHost } from './context/ToastHost';
import { useStore } from './hooks/useStore';
import { SignedIn } from './navigation/SignedIn';
import { CrashScreen } from './screens/recovery/CrashScreen';
import { SessionErrorScreen } from './screens/recovery/SessionErrorScreen';
import { WelcomeScreen } from './screens/welcome/WelcomeScreen';
import { fontFiles } from './styles/fontFiles';
import { paperTheme } from './styles/theme';

const paperSettings = { icon: ({ name, size, color }) => <Icon name={name} size={size} colour={color} /> };

// The boundary is outside AccountCache, so that a retry starts with a new query client.
const SessionRoot = ({ userId }) => (
  <ErrorBoundary Fallback={CrashScreen}>
    <AccountCache userId={userId}>
      <ToastHost>
        <DialogHost>{userId ? <SignedIn /> : <WelcomeScreen />}</DialogHost>
      </ToastHost>
    </AccountCache>
  </ErrorBoundary>
);

export function App({ runtime, Frame = Fragment }) {
  const [fontsAreLoaded, fontError] = useFonts(fontFiles);
  const { isLoaded, userId } = useStore(runtime.session.state);
  const hasSessionReadFailed = useStore(runtime.hasSessionReadFailed);
  useEffect(() => runtime.startListeners(), [runtime]);
  if (!(fontsAreLoaded || fontError) || !(isLoaded || hasSessionReadFailed)) return null;

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <StatusBar style="dark" />
        <Frame>
          <SafeAreaProvider>
            <PaperProvider theme={paperTheme} settings={paperSettings}>
              {isLoaded ? <SessionRoot key={userId} userId={userId} /> : <SessionErrorScreen />}
            </PaperProvider>
          </SafeAreaProvider>
        </Frame>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
