export const ticketNoticeKinds = {
  emergencyRaised: ({ booking }) => ({
    topic: 'emergencies',
    icon: 'alert-outline',
    tone: 'bad',
    title: 'We have your emergency',
    body: 'The care team has been alerted and will phone you. If a life is at risk, call 911 or the nearest vet first.',
    link: { label: 'View booking', path: `/bookings/${booking.id}` },
  }),
};
