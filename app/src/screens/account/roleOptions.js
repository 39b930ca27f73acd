export const ROLE_OPTIONS = [
  {
    role: 'owner',
    label: 'Owner',
    icon: 'dog-side',
    tone: 'maple',
    description: 'Book boarding, daycare and walks for your dog.',
  },
  {
    role: 'provider',
    label: 'Provider',
    icon: 'home-heart',
    tone: 'olive',
    description: 'Earn by hosting or walking dogs near you.',
  },
];
