/** Returns "Beagle, 12 kg". `breed` is undefined in a booking whose dog was deleted. */
export const formatDogSummary = ({ breed, weightKg }) => [breed, `${weightKg} kg`].filter(Boolean).join(', ');
