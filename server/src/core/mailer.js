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

const renderText = ({ title, body, code, rows, action, footer }) =>
  [
    title,
    body,
    code,
    rows.map(([label, value]) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    footer,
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
  const footer = `Maplehound support is open all day, every day: ${formatPhone(settings.supportPhone)}`;

  return {
    /** Every part is plain text. `rows` are `[label, value]` pairs, and `action` is `{ label, url }`. */
    send({ to, title, body, code = null, rows = [], action = null }) {
      const content = { title, body, code, rows, action, footer };
      return transport.sendMail({
        from: { name: 'Maplehound', address: settings.mailFrom },
        to: { address: to },
        subject: title,
        text: renderText(content),
        html: renderHtml({ ...content, colours }),
        attachments: [mark],
      });
    },
  };
}

/** The server has refused this recipient for good, so trying again cannot help. */
export const isUndeliverable = (error) => error.command === 'RCPT TO' && error.responseCode >= 500;
