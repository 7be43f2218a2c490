import { randomUUID } from "node:crypto";
import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createTransport } from "nodemailer";
import type { Settings } from "../settings";

interface Letter {
  to: string;
  subject: string;
  text: string;
}

export type Deliver = (letter: Letter) => Promise<void>;

/** Gives nothing in production with no SMTP server, where nobody would read the files. */
export function chooseDelivery(settings: Settings, publicUrl: string): Deliver | undefined {
  if (settings.SMTP_URL) {
    const from = settings.MAIL_FROM ?? `Group Texting <no-reply@${new URL(publicUrl).hostname}>`;
    return overSmtp(settings.SMTP_URL, from, settings.TIMEOUT_MS);
  }
  return settings.NODE_ENV === "production" ? undefined : asFiles(join(settings.DATA_DIR, "mail"));
}

function overSmtp(url: string, from: string, timeoutMs: number): Deliver {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs
  });
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
  };
}

/** SMTP's 5xx replies are final. A 4xx reply, a timeout or a lost connection may pass. */
export function isTemporary(error: unknown): boolean {
  return ((error as { responseCode?: number }).responseCode ?? 0) < 500;
}

/** Plain text, since a mail's own encoding would break the link across lines. */
function asFiles(folder: string): Deliver {
  return async ({ to, subject, text }) => {
    const draft = join(folder, `${Date.now()}-${randomUUID().slice(0, 8)}`);
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    writeFileSync(draft, `To: ${to}\nSubject: ${subject}\n\n${text}`, { mode: 0o600 });
    renameSync(draft, `${draft}.txt`);
    console.log(`No SMTP_URL is set, so an email was saved as ${draft}.txt`);
  };
}
