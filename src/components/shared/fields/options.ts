export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
}

/** Options that show each record's name and yield its id. */
export function listRecordOptions(
  records: readonly { id: string; name: string }[],
): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
