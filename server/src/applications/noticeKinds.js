export const applicationNoticeKinds = {};
