import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Pill } from '../../components/Pill';
import { Rating } from '../../components/Rating';
import { Text } from '../../components/Text';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';

const AVATAR_SIZE = 92;

// Only approved providers have a public profile, and approval includes all three.
const BADGES = [
  { label: 'Verified', tone: 'good', icon: 'check-decagram-outline' },
  { label: 'Insured', tone: 'info', icon: 'shield-check-outline' },
  { label: 'Bonded', tone: 'warning', icon: 'handshake-outline' },
];

/** The portrait, which overlaps the gallery above it, then the name, rating and badges. */
export const SitterHeading = ({ sitter }) => (
  <View style={styles.heading}>
    <View style={styles.ring}>
      <Avatar photo={sitter.photo} name={sitter.name} size={AVATAR_SIZE} />
    </View>
    <Text variant="display" centred>
      {sitter.name}
    </Text>
    <Rating isVerbose rating={sitter.rating} reviewCount={sitter.reviewCount} suffix={sitter.city} />
    <View style={[layout.wrap, styles.badges]}>
      {BADGES.map((badge) => (
        <Pill key={badge.label} {...badge} />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    marginTop: -AVATAR_SIZE / 2,
    paddingHorizontal: space.l,
    pointerEvents: 'box-none',
  },
  ring: {
    borderRadius: AVATAR_SIZE,
    borderWidth: 3,
    borderColor: colours.primary,
    boxShadow: `0 0 0 3px ${colours.card}`,
  },
  badges: { justifyContent: 'center', gap: 6, marginVertical: space.s },
});
