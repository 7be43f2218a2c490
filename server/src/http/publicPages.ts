import { Hono, type Context } from "hono";
import { html, raw } from "hono/html";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { deleteAccount } from "../accounts/deleteAccount";
import { tryCredentials } from "../accounts/passwordSignIn";
import type { Database } from "../database/tables";
import { Refusal } from "../refusal";
import type { Settings } from "../settings";
import { credentialsBody } from "./accountRoutes";
import { clientNetwork } from "./clientNetwork";
import { limitBody, parseInput } from "./readInput";

type Html = ReturnType<typeof html>;

const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; form-action 'self'; frame-ancestors 'none'";

const STYLE = `
  :root { color-scheme: light dark; --page: #F7F3EC; --field: #ECE7DD; --text: #1F2726;
    --outline: #717E7B; --accent: #1F5049; --danger: #962F2A }
  @media (prefers-color-scheme: dark) {
    :root { --page: #171D1C; --field: #212928; --text: #ECF0EC;
      --outline: #7C8A86; --accent: #86BFB2; --danger: #EE9087 }
  }
  * { box-sizing: border-box; font: inherit }
  body { max-width: 40rem; margin: auto; padding: 16px 24px; background: var(--page);
    color: var(--text); font: 1.0625rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  h1, h2, button, strong { font-weight: 600 }
  h1 { font-size: 1.375rem }
  h2 { margin: 24px 0 0 }
  a { color: var(--accent) }
  label { display: block; margin: 16px 0; min-height: 44px }
  input:not([type=checkbox]), button { width: 100%; min-height: 48px; padding: 10px;
    border: 1px solid var(--outline); border-radius: 10px; background: var(--field); color: inherit }
  [type=checkbox] { width: 24px; height: 24px; vertical-align: middle }
  button, [role=alert] { color: var(--danger) }`;

function sendPage(c: Context, title: string, content: Html, status: ContentfulStatusCode = 200) {
  const page = html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title} · Group Texting</title>
      <style>
        ${raw(STYLE)}
      </style>
      <main>
        <h1>${title}</h1>
        ${content}
      </main>
    </html>`;
  return c.html(page, status, { "content-security-policy": CONTENT_POLICY });
}

function operator({ OPERATOR_NAME, OPERATOR_ADDRESS }: Settings): Html {
  if (!OPERATOR_NAME && !OPERATOR_ADDRESS) {
    return html`<p>Whoever runs this server has not given their name and address.</p>`;
  }
  return html`<p>
    This Group Texting server is run by <strong>${OPERATOR_NAME ?? "its operator"}</strong>.
    ${OPERATOR_ADDRESS && html`Write to <strong>${OPERATOR_ADDRESS}</strong> with any question or request about your data.`}
  </p>`;
}

const WHAT_DELETING_DOES = html`<p>
  Deleting an account removes its email address, password, tags, templates and numbers from the
  server at once. Each of your phones clears its copy, send history included, when it next connects.
  Your address book is not touched. The server keeps only the account's random id, so that those
  phones can be told. The operator's backups hold a copy until they are discarded.
</p>`;

const privacyPolicy = (settings: Settings) => html`
  ${operator(settings)}
  <p>The app has no advertising, analytics or crash reporting. It talks to this server only.</p>
  <h2>What the server keeps</h2>
  <p>So that they follow you to another phone, and for no other purpose:</p>
  <ul>
    <li>Your email address, and a salted hash of your password.</li>
    <li>Your tags, templates and template categories.</li>
    <li>
      For each contact that you tag: one phone number, the address book's id for the contact, and a
      short digest of the name. If the contact's number or name changes, or you say that two entries
      are one person, both numbers and digests, until the account is deleted.
    </li>
    <li>The numbers that you mark Do not text.</li>
  </ul>
  <p>
    A digest is not encryption: a guessed name can be tested against it. Records are not end-to-end
    encrypted, so the operator can read them. What you delete in the app leaves the server after 30
    days, except the name of a tag that you merged into another.
  </p>
  <p>
    To limit password guessing, the server keeps hashes made from email and IP addresses for up to
    90 days. Sign-in and reset emails pass through the operator's mail provider.
  </p>
  <h2>What stays on your phone</h2>
  <ul>
    <li>Contacts' names, companies and email addresses.</li>
    <li>Everything about contacts that you have neither tagged nor marked Do not text.</li>
    <li>The texts that you send, who got them, your drafts and your searches.</li>
  </ul>
  <p>
    Texts go out through your phone's own messaging app, and only when you send them. The app's
    storage is left out of iPhone and Android backups.
  </p>
  <h2>Deleting your account</h2>
  ${WHAT_DELETING_DOES}
  <p>Do it in the app under Settings, Account, or <a href="/delete-account">on the web</a>.</p>
`;

const deletionForm = (settings: Settings, email = "", problem?: string) => html`
  ${WHAT_DELETING_DOES}
  <p>In the app, choose Settings, Account, Delete account. Or do it here:</p>
  <form method="post" action="/delete-account">
    ${problem && html`<p role="alert">${problem}</p>`}
    <label
      >Email
      <input
        name="email"
        inputmode="email"
        autocomplete="username"
        autocapitalize="none"
        value="${email}"
        required
    /></label>
    <label
      >Password <input name="password" type="password" autocomplete="current-password" required
    /></label>
    <label
      ><input name="understood" type="checkbox" required /> I understand that this can't be
      undone</label
    >
    <button>Delete my account</button>
  </form>
  ${settings.WEB_DIR && html`<p>No password, or forgot it? <a href="/sign-in/reset">Choose a new one</a> first.</p>`}
  ${operator(settings)}
  <p><a href="/privacy">Privacy policy</a></p>
`;

/** The two pages that app stores ask for. They need neither the app nor scripts. */
export function publicPages(db: Database, settings: Settings) {
  return new Hono()
    .get("/privacy", (c) => sendPage(c, "Privacy policy", privacyPolicy(settings)))
    .get("/delete-account", (c) => sendPage(c, "Delete your account", deletionForm(settings)))
    .post("/delete-account", limitBody(8), async (c) => {
      const form = Object.fromEntries(new URLSearchParams(await c.req.text()));
      try {
        if (!form.understood) throw new Refusal(400, "Check the box to confirm.");
        const credentials = parseInput(credentialsBody, form);
        const user = await tryCredentials(db, credentials, clientNetwork(c, settings));
        await deleteAccount(db, user.id);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const again = deletionForm(settings, form.email, error.message);
        return sendPage(c, "Delete your account", again, error.status);
      }
      const done = html`<p>Your phones will clear their copies when they next connect.</p>`;
      return sendPage(c, "Your account is deleted", done);
    });
}
