import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { createGatewayPushSender } from '../../functions/src/senders/gateway-push-sender';
import { createSmtpMailSender } from '../../functions/src/senders/smtp-mail-sender';

let server;

afterEach(() => new Promise((resolve) => server.close(resolve)));

describe('the gateway push sender', () => {
  const DATA = { companionId: 'companion', messageId: 'message' };

  async function startGateway(statusCode: number) {
    const requests = [];
    server = createServer(async (request, response) => {
      requests.push({ method: request.method, headers: request.headers, body: await json(request) });
      response.writeHead(statusCode, { Connection: 'close' }).end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const settings = {
      PUSH_GATEWAY_URL: `http://127.0.0.1:${server.address().port}`,
      PUSH_GATEWAY_TOKEN: 'secret',
    };
    return { requests, sender: createGatewayPushSender(() => settings) };
  }

  it('posts the push as JSON with the bearer token', async () => {
    const { requests, sender } = await startGateway(202);

    await sender.send('device-token', 'دعاء', 'Body', DATA);

    expect(requests).toMatchObject([
      {
        method: 'POST',
        headers: { authorization: 'Bearer secret', 'content-type': 'application/json' },
        body: { token: 'device-token', title: 'دعاء', body: 'Body', data: DATA },
      },
    ]);
  });

  it('rejects with the status when the gateway fails', async () => {
    const { sender } = await startGateway(503);

    await expect(sender.send('device-token', 'Title', 'Body', DATA)).rejects.toThrow('HTTP status 503');
  });
});

describe('the SMTP mail sender', () => {
  const MAIL = { to: 'user@example.test', subject: 'Subject', text: 'رمز الدخول إلى حسابك: 123456' };

  async function startSmtpServer(password: string) {
    const mails = [];
    server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      allowInsecureAuth: true,
      onAuth: (auth, _session, done) =>
        auth.password === 'secret' ? done(null, { user: auth.username }) : done(new Error('Wrong password')),
      async onData(stream, { envelope }, done) {
        mails.push({
          from: envelope.mailFrom.address,
          to: envelope.rcptTo[0].address,
          source: await text(stream),
        });
        done();
      },
    });
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const SMTP_URL = `smtp://operator:${password}@127.0.0.1:${listener.address().port}`;
    return {
      mails,
      sender: createSmtpMailSender(() => ({ SMTP_URL, MAIL_FROM: 'Deemah <mail@example.test>' })),
    };
  }

  it('authenticates and delivers Arabic text', async () => {
    const { mails, sender } = await startSmtpServer('secret');

    await sender.send(MAIL);

    expect(mails).toMatchObject([{ from: 'mail@example.test', to: MAIL.to }]);
    const [, base64Body] = mails[0].source.split('\r\n\r\n');
    expect(Buffer.from(base64Body, 'base64').toString()).toBe(MAIL.text);
  });

  it('rejects when the server refuses the login', async () => {
    const { sender } = await startSmtpServer('wrong');

    await expect(sender.send(MAIL)).rejects.toThrow('Wrong password');
  });
});
