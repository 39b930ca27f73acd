import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';

/** A full-screen error. `lastResort` is `{ hint, label, onPress }`, for when `onRetry` does not help. */
export function RecoveryLayout({ title, text, onRetry, lastResort }) {
  useHideSplashScreen();
  return (
    <Screen>
      <View role="main" style={styles.content}>
        <Wordmark />
        <EmptyState
          icon="dog-side"
          tone="maple"
          title={title}
          text={text}
          action={{ label: 'Try again', onPress: onRetry }}
        />
        <View style={layout.tightStack}>
          <Text variant="quiet" centred>
            {lastResort.hint}
          </Text>
          <Button kind="plain" label={lastResort.label} onPress={lastResort.onPress} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', alignSelf: 'center', maxWidth: 380, gap: space.l, paddingTop: 48 },
});
