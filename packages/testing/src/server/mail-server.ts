import { EventEmitter, once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

export const MAIL_FROM = 'Dispatch <dispatch@example.com>';

/** An SMTP error code, or 0 to accept. */
type Reply = number | 'hang up';

/** A real mail server on loopback. A test makes it slow or faulty by setting its fields. */
export async function startMailServer() {
  const answers = new EventEmitter();
  let connection: Socket | undefined;
  const post = {
    env: {},
    emails: [] as (Email & { recipients: string[] })[],
    beforeGreeting: async () => {},
    recipientReply: 0 as Reply,
    beforeAnswer: async () => {},
    messageReply: 0 as Reply,
    nextAnswer: () => once(answers, 'answer'),
  };

  function answer(reply: Reply, done: (error: Error | null) => void) {
    if (reply === 'hang up') connection?.destroy();
    else done(reply ? Object.assign(new Error('No'), { responseCode: reply }) : null);
  }

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_, done) => void post.beforeGreeting().then(() => done()),
    onRcptTo: (_, __, done) => answer(post.recipientReply, done),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const email = { ...(await PostalMime.parse(await buffer(stream))), recipients };
      await post.beforeAnswer();
      if (!post.messageReply || post.messageReply === 'hang up') post.emails.push(email);
      answer(post.messageReply, done);
      answers.emit('answer');
    },
  });
  server.server.on('connection', (socket) => (connection = socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  const { port } = server.server.address() as AddressInfo;
  post.env = { MAIL_FROM, SMTP_URL: `smtp://127.0.0.1:${port}` };
  return post;
}
