import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ChoiceTile } from '../../components/ChoiceTile';
import { FormField } from '../../components/forms/FormField';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { useDogs } from '../../hooks/dogs';
import { layout } from '../../styles/layout';
import { toggleItem } from '../../utils/toggleItem';
import { formatDogSummary } from '../dogs/formatDogSummary';

export function DogsField({ form, title }) {
  const navigation = useNavigation();
  const dogsQuery = useDogs();
  const { field, fieldState } = useController({ control: form.control, name: 'dogIds' });

  const { setValue } = form;
  const onlyDogId = dogsQuery.data?.length === 1 ? dogsQuery.data[0].id : null;
  useEffect(() => {
    if (onlyDogId) setValue('dogIds', [onlyDogId]);
  }, [onlyDogId, setValue]);

  return (
    <QueryState query={dogsQuery}>
      {(dogs) => (
        <>
          <Text variant="heading">{title}</Text>
          <FormField error={fieldState.error?.message}>
            <View role="group" aria-label="Dogs" style={layout.stack}>
              {dogs.map((dog) => (
                <ChoiceTile
                  key={dog.id}
                  role="checkbox"
                  leading={<Avatar photo={dog.photo} />}
                  title={dog.name}
                  detail={formatDogSummary(dog)}
                  selected={field.value.includes(dog.id)}
                  onPress={() => field.onChange(toggleItem(field.value, dog.id))}
                />
              ))}
            </View>
          </FormField>
          <Button
            kind={dogs.length === 0 ? 'outlined' : 'plain'}
            icon="plus"
            label="Add a dog"
            onPress={() => navigation.navigate('DogEditor')}
          />
        </>
      )}
    </QueryState>
  );
}
