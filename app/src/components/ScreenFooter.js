import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOTTOM_BAR_HEIGHT, useToastClearance } from '../context/ToastHost';
import { layout } from '../styles/layout';
import { colours, space } from '../styles/theme';

// A separate component, because `useIsFocused` throws on a screen outside the navigator.
function ToastClearance({ height }) {
  useToastClearance(useIsFocused() ? height : 0);
  return null;
}

/** A Screen's fixed footer. Toasts stay above it. `isTab` is whether the tab bar is beneath it. */
export function ScreenFooter({ isTab, bottomInset, children }) {
  const navigation = use(NavigationContext);
  const [height, setHeight] = useState(0);
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[layout.column, styles.content]}
      >
        {children}
      </View>
      {navigation && <ToastClearance height={height + (isTab ? BOTTOM_BAR_HEIGHT : 0)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colours.card, borderTopWidth: 1, borderColor: colours.divider },
  content: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s },
});
