export const EVENT_APPEARANCE = {
  start: { label: 'Walk started', icon: 'flag-outline', tone: 'olive' },
  pee: { label: 'Pee', icon: 'water', tone: 'pee' },
  poo: { label: 'Poo', icon: 'emoticon-poop', tone: 'poo' },
  photo: { label: 'Photo', icon: 'camera-outline', tone: 'info' },
  end: { label: 'Walk ended', icon: 'flag-checkered', tone: 'olive' },
};

export const countEvents = (events, kind) => events.filter((event) => event.kind === kind).length;
