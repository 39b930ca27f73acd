import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { colours, radii, sizes, space } from '../../styles/theme';

export function EmergencyButton({ bookingId }) {
  const navigation = useNavigation();
  return (
    <Tappable
      aria-label="Emergency"
      onPress={() => navigation.navigate('Emergency', { bookingId })}
      style={styles.touchTarget}
    >
      <View style={styles.outline}>
        <Icon name="alert-outline" size={16} colour={colours.error} />
        <Text variant="label" colour={colours.error} maxFontSizeMultiplier={1.3}>
          Emergency
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touch, justifyContent: 'center' },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 6,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colours.error,
    borderRadius: radii.pill,
  },
});
