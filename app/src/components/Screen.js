import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../styles/layout';
import { colours } from '../styles/theme';
import { OfflineStrip } from './OfflineStrip';
import { QueryState } from './QueryState';
import { refreshControl } from './refreshControl';
import { ScreenFooter } from './ScreenFooter';
import { TopBar } from './TopBar';

/**
 * The root layout of every screen: safe area, keyboard avoidance, and scrolling unless `scroll` is false.
 * `header` and `footer` are fixed. With `query`, `children` may be a function of `query.data`, and the
 * OfflineStrip shows that data's age. `strip` replaces the OfflineStrip. With no `children`, it shows the
 * loading or error state of `query`. `leading` precedes the title. `showBack={false}` hides the back button.
 */
export function Screen({
  title,
  leading,
  actions,
  onBack,
  showBack = true,
  header,
  strip,
  footer,
  query,
  scroll = true,
  fullWidth,
  children,
}) {
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const isTab = navigation?.getState().type === 'tab';
  const goBack = onBack ?? (navigation && !isTab && showBack ? navigation.goBack : undefined);
  const dependsOnQuery = typeof children === 'function' || children === undefined;
  const content = dependsOnQuery ? <QueryState query={query}>{children}</QueryState> : children;
  const bottomInset = isTab ? 0 : insets.bottom;

  // The keyboard covers the bottom inset, so the negative offset leaves no gap above the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <View style={[{ paddingTop: insets.top }, title && styles.top]}>
        <View style={!fullWidth && layout.column}>
          {title && <TopBar title={title} onBack={goBack} leading={leading} actions={actions} />}
          {header}
        </View>
      </View>
      {strip ?? <OfflineStrip query={query} />}
      <View style={[layout.fill, !footer && { paddingBottom: bottomInset }]}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            refreshControl={query && refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.column, layout.padded]}
          >
            {content}
          </ScrollView>
        ) : (
          content
        )}
      </View>
      {footer && (
        <ScreenFooter isTab={isTab} bottomInset={bottomInset}>
          {footer}
        </ScreenFooter>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.page },
  top: { backgroundColor: colours.card, borderBottomWidth: 1, borderColor: colours.divider },
});
