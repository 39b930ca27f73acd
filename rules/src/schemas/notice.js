import * as yup from 'yup';

const noticeIdField = yup.number().integer().min(1).max(Number.MAX_SAFE_INTEGER);

export const noticeListSchema = yup.object({ cursor: noticeIdField });

/** Marks the notices up to and including `throughId` as read. */
export const noticeReadSchema = yup.object({ throughId: noticeIdField.required() });
