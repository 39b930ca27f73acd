import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * For a screen with steps of its own. While `isEnabled`, Android's back button calls `onBack`, and iOS's swipe
 * is disabled. Both would otherwise close the whole screen.
 */
export function useSystemBack(isEnabled, onBack) {
  // Undefined on Welcome and in the account setup, which are outside the navigator.
  const navigation = use(NavigationContext);
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation && !navigation.isFocused()) return false;
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, navigation]);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'ios') return undefined;
    navigation?.setOptions({ gestureEnabled: false });
    return () => navigation?.setOptions({ gestureEnabled: true });
  }, [isEnabled, navigation]);
}
