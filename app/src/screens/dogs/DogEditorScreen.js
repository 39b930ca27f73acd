import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useDogs } from '../../hooks/dogs';
import { DogForm } from './DogForm';

/** Edits the dog `route.params.id`, or adds a dog when there is no id. */
export function DogEditorScreen({ route }) {
  const dogId = route.params?.id;
  const dogsQuery = useDogs();
  const dog = dogsQuery.data?.find(({ id }) => id === dogId);
  if (dog || !dogId) return <DogForm dog={dog} />;
  return (
    <Screen title="Your dog" query={dogsQuery}>
      {() => (
        <EmptyState
          icon="dog"
          tone="maple"
          title="This profile is gone"
          text="It may have been deleted. Go back to see your dogs."
        />
      )}
    </Screen>
  );
}
