import { once } from 'node:events';
import { promisify } from 'node:util';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderInboxPage } from './inboxPage.js';

async function parseMessage(stream, envelope) {
  const mail = await simpleParser(stream);
  return {
    receivedAt: Date.now(),
    from: mail.from?.text ?? '',
    to: envelope.rcptTo.map(({ address }) => address),
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || mail.textAsHtml || '',
    headers: Object.fromEntries(
      mail.headerLines.map(({ key, line }) => [key, line.slice(key.length + 1).trim()]),
    ),
    attachments: mail.attachments.map(({ filename, contentType, content }) => ({
      filename,
      contentType,
      contentBase64: content.toString('base64'),
    })),
  };
}

function createSmtpServer(messages) {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      parseMessage(stream, session.envelope).then((message) => {
        messages.push({ id: messages.length + 1, ...message });
        callback();
      }, callback);
    },
  });
}

function createHttpApp(messages, previewUrl) {
  return express()
    .get('/', (request, response) => {
      const selectedId = Number(request.query.message ?? messages.length);
      response.send(renderInboxPage({ messages, selectedId, previewUrl }));
    })
    .get('/messages', (request, response) => {
      const { to } = request.query;
      response.json(to ? messages.filter((message) => message.to.includes(to)) : messages);
    });
}

/**
 * Starts an SMTP server that keeps each message in memory, and an HTTP server that lists them as
 * a page (`/`) and as JSON (`/messages?to=`). A port of 0 selects any free port.
 */
export async function startInbox({ host, smtpPort, httpPort, previewUrl }) {
  const messages = [];
  const smtpServer = createSmtpServer(messages);
  // A client that resets its connection emits `error`, which would otherwise end the process.
  smtpServer.on('error', () => {});
  const smtpListener = smtpServer.listen(smtpPort, host);
  const httpServer = createHttpApp(messages, previewUrl).listen(httpPort, host);
  await Promise.all([once(smtpListener, 'listening'), once(httpServer, 'listening')]);

  return {
    smtpUrl: `smtp://${host}:${smtpListener.address().port}`,
    url: `http://${host}:${httpServer.address().port}`,
    getMessages: () => [...messages],
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await promisify(smtpServer.close).call(smtpServer);
    },
  };
}
