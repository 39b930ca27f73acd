import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useDogs } from '../../hooks/dogs';
import { formatDogSummary } from './formatDogSummary';

export function DogListScreen({ navigation }) {
  const dogsQuery = useDogs();
  return (
    <Screen
      title="Your dogs"
      query={dogsQuery}
      footer={<Button icon="plus" label="Add a dog" onPress={() => navigation.navigate('DogEditor')} />}
    >
      {(dogs) =>
        dogs.length === 0 ? (
          <EmptyState
            icon="dog"
            tone="maple"
            title="No dogs yet"
            text="Add your dog so that sitters and walkers know who they’re caring for."
          />
        ) : (
          <RowGroup>
            {dogs.map((dog) => (
              <LinkRow
                key={dog.id}
                leading={<Avatar photo={dog.photo} size={56} />}
                label={dog.name}
                detail={formatDogSummary(dog)}
                onPress={() => navigation.navigate('DogEditor', { id: dog.id })}
              />
            ))}
          </RowGroup>
        )
      }
    </Screen>
  );
}
