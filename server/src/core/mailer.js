import { readFileSync } from 'node:fs';
import { colours } from '@maplehound/rules/brand';
import { formatPhone } from '@maplehound/rules/format';
import ejs from 'ejs';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;
const renderHtml = ejs.compile(readFileSync(new URL('email.ejs', import.meta.url), 'utf8'));
const mark = {
  cid: 'mark',
  filename: 'maplehound.png',
  content: readFileSync(new URL('mark.png', import.meta.url)),
};

const renderTextLink = (link) => link && `${link.label}: ${link.url}`;

const renderText = ({ title, body, code, rows, action, support, footerLink }) =>
  [
    title,
    body,
    code,
    rows.map(([label, value]) => `${label}: ${value}`).join('\n'),
    renderTextLink(action),
    `${support.label}: ${support.phone}`,
    renderTextLink(footerLink),
  ]
    .filter(Boolean)
    .join('\n\n');

export function createMailer(settings) {
  const transport = nodemailer.createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const support = {
    label: 'Maplehound support is open all day, every day',
    phone: formatPhone(settings.supportPhone),
    url: `tel:${settings.supportPhone}`,
  };

  return {
    /**
     * Every value is plain text. Each of `rows` is `[label, value]` or `[label, value, { isTotal: true }]`.
     * `action` and `footerLink` are `{ label, url }`. `isUrgent` makes the heading red.
     */
    send({ to, title, body, code = null, rows = [], action = null, footerLink = null, isUrgent = false }) {
      const content = { title, body, code, rows, action, support, footerLink };
      return transport.sendMail({
        from: { name: 'Maplehound', address: settings.mailFrom },
        to: { address: to },
        subject: title,
        text: renderText(content),
        html: renderHtml({ ...content, colours, isUrgent }),
        attachments: [mark],
      });
    },
  };
}

/** The server has refused this recipient for good, so trying again cannot help. */
export const isUndeliverable = (error) => error.command === 'RCPT TO' && error.responseCode >= 500;
