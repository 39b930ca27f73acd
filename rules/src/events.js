/** Socket event names. The client's events can also be posted to `/events/:name`. */
export const EVENTS = {
  bookingStatus: 'booking.status',
  messageNew: 'message.new',
  messageRead: 'message.read',
  messageSend: 'message.send',
  noticeNew: 'notice.new',
  walkEvent: 'walk.event',
  walkPoint: 'walk.point',
};
