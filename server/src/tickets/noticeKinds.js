import { dogNames, formatMoney } from '@maplehound/rules/format';

export const ticketNoticeKinds = {
  emergencyRaised: ({ booking }) => ({
    topic: 'emergencies',
    icon: 'alert-outline',
    tone: 'bad',
    title: 'We have your emergency',
    body: 'The care team has been alerted and will phone you. If a life is at risk, call 911 or the nearest vet first.',
    link: { label: 'View booking', path: `/bookings/${booking.id}` },
  }),

  ticketResolved: ({ details }) => ({
    topic: 'support',
    icon: 'lifebuoy',
    tone: 'good',
    title: 'The care team answered you',
    body: details.answer,
    link: { label: 'View your requests', path: '/support' },
  }),

  earningsReduced: ({ booking, details }) => ({
    topic: 'payouts',
    icon: 'cash-refund',
    tone: 'waiting',
    title: `Your pay for ${dogNames(booking.dogs)} has changed`,
    body: `Our care team refunded the owner, so you now earn ${formatMoney(details.earningsCents)}. Contact support if that seems wrong.`,
    link: { label: 'View booking', path: `/bookings/${booking.id}` },
  }),
};
