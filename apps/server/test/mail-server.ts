import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps the last sign-in code of each recipient. */
export async function startMailServer() {
  const codesByEmail = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      codesByEmail.set(session.envelope.rcptTo[0].address, /code is (\d{6})/.exec(decodeBody(await text(stream)))[1]);
      done();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    getCode: (email: string) => codesByEmail.get(email),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

function decodeBody(message: string): string {
  const body = message.slice(message.indexOf('\r\n\r\n'));
  return message.includes('Content-Transfer-Encoding: base64') ? Buffer.from(body, 'base64').toString() : body;
}
