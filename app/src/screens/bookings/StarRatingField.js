import { countOf } from '@maplehound/rules/format';
import { RATINGS } from '@maplehound/rules/schemas/review';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../components/forms/FormField';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { layout } from '../../styles/layout';
import { colours, sizes } from '../../styles/theme';

const RATING_LABELS = { 1: 'Poor', 2: 'Not great', 3: 'Okay', 4: 'Good', 5: 'Wonderful' };

export function StarRatingField({ form, name }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FormField hint={RATING_LABELS[field.value] ?? 'Tap a star.'} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
        {RATINGS.map((rating) => (
          <Tappable
            key={rating}
            role="radio"
            aria-label={countOf(rating, 'star')}
            aria-checked={rating === field.value}
            onPress={() => field.onChange(rating)}
            style={[layout.centre, styles.star]}
          >
            <Icon name={rating <= field.value ? 'star' : 'star-outline'} size={40} colour={colours.star} />
          </Tappable>
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', marginLeft: -6 },
  star: { width: sizes.control, height: sizes.control },
});
