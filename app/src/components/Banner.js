import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colours, radii, space } from '../styles/theme';

export const Banner = ({ children }) => (
  <LinearGradient
    colors={[colours.primary, colours.bannerEnd]}
    start={{ x: 0, y: 0.3 }}
    end={{ x: 1, y: 0.7 }}
    style={styles.banner}
  >
    {children}
  </LinearGradient>
);

const styles = StyleSheet.create({
  banner: { padding: space.xl - 2, borderRadius: radii.card, backgroundColor: colours.primary },
});
