const REPLACEMENT_CHARACTER = '\uFFFD';

/** True when `text` had bytes that are not UTF-8. */
export function isUndecoded(text: string): boolean {
  return text.includes(REPLACEMENT_CHARACTER);
}

export function renameRecords<Item extends { id: string; name: string }>(
  records: readonly Item[],
  namesById: ReadonlyMap<string, string>,
): Item[] {
  return records.map((record) => {
    const name = namesById.get(record.id);
    return name === undefined ? record : { ...record, name };
  });
}
