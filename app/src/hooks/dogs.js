import { deleteDog, fetchDogs, saveDog } from '../api/dogs';
import { refetchBookings } from './bookings';
import { refetchQueries, useApiMutation, useApiQuery } from './server';

const DOGS_KEY = ['dogs'];

function refetchDogs(queryClient) {
  refetchQueries(queryClient, DOGS_KEY);
  // Bookings embed each dog's photo and notes.
  refetchBookings(queryClient);
}

export const useDogs = (options) => useApiQuery(DOGS_KEY, fetchDogs, options);
export const useSaveDog = () => useApiMutation('save your dog', saveDog, refetchDogs);
export const useDeleteDog = () => useApiMutation('delete this profile', deleteDog, refetchDogs);
