/** The row of each of the rules' OPTIONAL_EMAIL_TOPICS. A row with a `role` is shown only to that role. */
export const EMAIL_TOPIC_ROWS = {
  bookings: { icon: 'calendar-check-outline', label: 'Bookings', detail: 'Requests, answers and changes' },
  messages: { icon: 'message-text-outline', label: 'Messages', detail: 'Chats left unread for 10 minutes' },
  support: { icon: 'headset', label: 'Support', detail: 'Answers from the care team' },
  application: {
    role: 'provider',
    icon: 'card-account-details-outline',
    label: 'Provider profile',
    detail: 'The result of your application',
  },
  payouts: { role: 'provider', icon: 'bank-outline', label: 'Payouts', detail: 'Money sent to your bank' },
};
