import { afterEach, beforeEach, vi } from "vitest";
import { memoryBackend, pullAll } from "../../support/syncBackends";
import { syncingPhone } from "../../support/syncingPhone";

export let backend, session, server, phone, requests;

/** Lists the phone's requests, and calls `during` while each reply is on its way back. */
export function watchLine(during = (_method, _request) => {}) {
  requests = [];
  phone.line = async (send, method, request) => {
    requests.push({ method, request });
    const reply = await send();
    await during(method, request);
    return reply;
  };
}
export const methods = () => requests.map(({ method }) => method).join(" ");
export const status = () => phone.engine.status.getState();
export const missingKinds = () => phone.records.cursor.getState().missing;
export const tagsOnServer = async () => (await pullAll(server)).tags.map((tag) => tag.name).sort();

export async function openPhone(options?) {
  backend = memoryBackend(options);
  session = await backend.newAccount();
  server = backend.connect(session.token);
  phone = await syncingPhone(backend, session);
  watchLine();
}

/** Replaces the phone with one that starts from this disk. */
export async function restartFrom(disk) {
  phone = await syncingPhone(backend, session, disk);
}

/** Gives each test of the calling file a new phone and server, on fake timers. */
export function openPhoneForEachTest() {
  beforeEach(() => {
    vi.useFakeTimers({ now: new Date("2027-01-01") });
    return openPhone({ pageSize: 2 });
  });
  afterEach(() => vi.useRealTimers());
}
