interface Stamped {
  updatedAt: string;
}

/** A stamp from a fast clock would otherwise beat every honest edit until that time came. */
export function clampStamp<Item extends Stamped>(record: Item, serverTime: string): Item {
  return record.updatedAt > serverTime ? { ...record, updatedAt: serverTime } : record;
}

/** On equal stamps the later arrival wins. */
export function arrivalWins(arriving: Stamped, stored: Stamped | undefined): boolean {
  return stored === undefined || arriving.updatedAt >= stored.updatedAt;
}
