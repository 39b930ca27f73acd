import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import mark from '../../assets/splash.png';
import { colours, fonts, space } from '../styles/theme';
import { Text } from './Text';

export const Wordmark = () => (
  <View style={styles.wordmark}>
    <Image source={mark} accessibilityLabel="" style={styles.mark} />
    <Text style={styles.name}>Maplehound</Text>
  </View>
);

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  mark: { width: 34, height: 34 },
  name: { fontFamily: fonts.display, fontSize: 26, lineHeight: 34, color: colours.primary },
});
