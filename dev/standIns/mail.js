import { once } from 'node:events';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { standInPage } from './page.js';

const KEPT_MESSAGES = 500;

const INBOX = `
<meta http-equiv="refresh" content="3">
<% if (messages.length === 0) { %><p>No mail yet. Sign-in codes and notices arrive here.</p><% } %>
<% for (const mail of messages) { %>
  <a class="choice" href="/inbox/<%= mail.id %>"><b><%= mail.subject %></b> <%= mail.code %><small>To <%= mail.to %></small></a>
<% } %>`;

/** An SMTP server that keeps what it receives, newest first, with a page to read it on. */
export async function startMailServer() {
  const messages = [];
  const deliveryCounts = new Map();
  const getDeliveryCount = (address) => deliveryCounts.get(address) ?? 0;
  const state = { isDown: false };

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) =>
      done(state.isDown ? Object.assign(new Error('The mail server is down'), { responseCode: 421 }) : null),
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject, text, html }) => {
        const [id, to] = [(messages[0]?.id ?? 0) + 1, session.envelope.rcptTo[0].address];
        messages.unshift({ id, to, subject, text, html, code: /^\d{6}$/m.exec(text)?.[0] });
        messages.splice(KEPT_MESSAGES);
        deliveryCounts.set(to, getDeliveryCount(to) + 1);
        done();
      }, done);
    },
  });
  // A sender that dies mid-message is no reason to stop.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const getMessages = (address) => messages.filter((mail) => mail.to === address);
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    getMessages,
    getDeliveryCount,
    getLatestCode: (address) => getMessages(address).find((mail) => mail.code)?.code,
    setDown: (isDown) => void (state.isDown = isDown),
    close: () => new Promise((resolve) => smtp.close(resolve)),
    pages: express
      .Router()
      .get('/inbox', (_request, response) => response.send(standInPage(INBOX, { title: 'Inbox', messages })))
      .get('/inbox/:id', (request, response) =>
        response.send(messages.find(({ id }) => id === Number(request.params.id))?.html),
      ),
  };
}
