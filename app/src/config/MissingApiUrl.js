import { colours } from '@maplehound/rules/brand';
import { StyleSheet, Text, View } from 'react-native';

/** The root component of a build made without PUBLIC_URL, which would otherwise appear to be offline. */
export function MissingApiUrl() {
  return (
    <View style={styles.page}>
      <Text role="alert" style={styles.message}>
        This build of Maplehound has no server address. Set PUBLIC_URL, then build it again.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: 24, backgroundColor: colours.cream },
  message: { fontSize: 18, textAlign: 'center', color: colours.text },
});
