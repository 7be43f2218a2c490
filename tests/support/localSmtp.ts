import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback, which keeps what it receives. */
export async function startLocalSmtp() {
  const received = [];
  const refusals = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo(_address, _session, done) {
      const responseCode = refusals.shift();
      done(responseCode && Object.assign(new Error("Not now"), { responseCode }));
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, subject, text }) => {
        const link = /http\S+/.exec(text)[0];
        const token = link.split("#token=")[1];
        const code = /: (\d{8})$/m.exec(text)[1];
        const to = envelope.rcptTo.map(({ address }) => address).join();
        received.push({ to, from: from.value[0].address, subject, link, token, code });
        done();
      }, done);
    }
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    /** Reply codes to refuse the next mails with, one each. */
    refusals,
    mailsTo: (email) => received.filter((mail) => mail.to === email),
    stop: () => new Promise((resolve) => smtp.close(resolve))
  };
}
