import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

// More full-size circles than this leave no room for the label at 320 px.
const MAX_FULL_SIZE_STEPS = 4;

/** The wizard's progress indicator. `currentIndex` is zero-based. */
export const StepCircles = ({ labels, currentIndex }) => (
  <View
    accessible
    role="img"
    aria-label={`Step ${currentIndex + 1} of ${labels.length}: ${labels[currentIndex]}`}
    style={[styles.steps, labels.length > MAX_FULL_SIZE_STEPS && styles.compactSteps]}
  >
    {labels.map((label, index) => (
      <Fragment key={label}>
        {index > 0 && <View style={[styles.link, index <= currentIndex && styles.reached]} />}
        <View
          style={[
            layout.centre,
            styles.circle,
            labels.length > MAX_FULL_SIZE_STEPS && styles.compactCircle,
            index < currentIndex && styles.done,
            index === currentIndex && styles.reached,
          ]}
        >
          {index < currentIndex ? (
            <Icon name="check" size={18} />
          ) : (
            <Text
              variant="strong"
              allowFontScaling={false}
              colour={index === currentIndex ? colours.onDark : colours.quiet}
            >
              {index + 1}
            </Text>
          )}
        </View>
        {index === currentIndex && (
          <Text variant="strong" numberOfLines={1}>
            {label}
          </Text>
        )}
      </Fragment>
    ))}
  </View>
);

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.l,
    paddingBottom: space.m,
  },
  circle: { width: 32, height: 32, borderRadius: 16, backgroundColor: colours.page },
  compactSteps: { gap: space.xs },
  compactCircle: { width: 26, height: 26 },
  link: { flex: 1, height: 2, backgroundColor: colours.divider },
  done: { backgroundColor: colours.green },
  reached: { backgroundColor: colours.primary },
});
