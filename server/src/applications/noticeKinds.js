const SHARED_FIELDS = { topic: 'application', link: { label: 'View your status', path: '/application' } };

/** The app refetches the approval status on any kind that starts with "application". */
export const applicationNoticeKinds = {
  applicationSubmitted: () => ({
    ...SHARED_FIELDS,
    icon: 'clock-outline',
    tone: 'waiting',
    title: 'We have your application',
    body: 'Our care team will review it, and will contact you about your ID and background checks.',
  }),

  applicationApproved: () => ({
    ...SHARED_FIELDS,
    icon: 'check-decagram-outline',
    tone: 'good',
    title: 'Your application is approved',
    body: 'Welcome to Maplehound. Set your availability so that you can be booked.',
  }),

  applicationRejected: ({ details }) => ({
    ...SHARED_FIELDS,
    icon: 'close-circle-outline',
    tone: 'bad',
    title: 'Your application wasn’t approved',
    body: `You can edit it and submit it again. Our care team wrote: ${details.reason}`,
  }),

  applicationChangesApproved: () => ({
    ...SHARED_FIELDS,
    icon: 'check-circle-outline',
    tone: 'good',
    title: 'Your profile changes are approved',
    body: 'Our care team has reviewed your changes. There’s nothing more to do.',
  }),

  applicationSuspended: ({ details }) => ({
    ...SHARED_FIELDS,
    icon: 'pause-circle-outline',
    tone: 'bad',
    title: 'Your profile is suspended',
    body: `Owners can’t find you, and you can’t accept or start jobs. Our care team wrote: ${details.reason}`,
  }),

  applicationReinstated: () => ({
    ...SHARED_FIELDS,
    icon: 'check-circle-outline',
    tone: 'good',
    title: 'Your profile is live again',
    body: 'Your suspension has ended. Owners can find you, and the jobs that you still have go ahead.',
  }),
};
