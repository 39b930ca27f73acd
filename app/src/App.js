import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Fragment, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Icon } from './components/Icon';
import { AccountCache } from './context/AccountCache';
import { DialogHost } from './context/DialogHost';
import { RuntimeContext } from './context/runtime';
import { ToastHost } from './context/ToastHost';
import { useStore } from './hooks/useStore';
import { SignedIn } from './navigation/SignedIn';
import { WelcomeScreen } from './screens/welcome/WelcomeScreen';
import { fontFiles } from './styles/fontFiles';
import { paperTheme } from './styles/theme';

const paperSettings = { icon: ({ name, size, color }) => <Icon name={name} size={size} colour={color} /> };

export function App({ runtime, Frame = Fragment }) {
  const [fontsAreLoaded, fontError] = useFonts(fontFiles);
  const { isLoaded, userId } = useStore(runtime.session.state);
  useEffect(() => runtime.startListeners(), [runtime]);
  if (!(fontsAreLoaded || fontError) || !isLoaded) return null;

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <StatusBar style="dark" />
        <Frame>
          <SafeAreaProvider>
            <PaperProvider theme={paperTheme} settings={paperSettings}>
              <AccountCache key={userId} userId={userId}>
                <ToastHost>
                  <DialogHost>{userId ? <SignedIn /> : <WelcomeScreen />}</DialogHost>
                </ToastHost>
              </AccountCache>
            </PaperProvider>
          </SafeAreaProvider>
        </Frame>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
