import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  /** Headers and body, as they were sent. */
  raw: string;
}

/** A real SMTP server on loopback that hands over each mail and sends none on. */
export const startMailbox = async (
  onMail: (mail: ReceivedMail) => void,
  port = 0,
) => {
  const smtp = new SMTPServer({
    // nodemailer refuses the certificate that smtp-server comes with.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => {
      text(stream).then(raw => {
        onMail({ to: session.envelope.rcptTo[0].address, raw });
        done();
      }, done);
    },
  });

  await new Promise<void>(resolve => smtp.listen(port, '127.0.0.1', resolve));
  // With no listener, a sender that dies in the middle of a mail would end this process too.
  smtp.on('error', error => console.warn(`A mail broke off: ${error.message}`));
  const address = smtp.server.address();

  return {
    url: `smtp://127.0.0.1:${typeof address === 'object' ? address?.port : port}`,
    stop: () => new Promise<void>(resolve => smtp.close(() => resolve())),
  };
};
