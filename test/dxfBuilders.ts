/** DXF and RUL text for tests. It shares no code with the exporter, and y points up as in a file. */

export type Coordinates = readonly [number, number];

export const RECTANGLE: readonly Coordinates[] = [
  [0, 0],
  [0, 300],
  [200, 300],
  [200, 0],
];

export function buildRectangle(width: number, height: number, left = 0, bottom = 0): Coordinates[] {
  return [
    [left, bottom],
    [left, bottom + height],
    [left + width, bottom + height],
    [left + width, bottom],
  ];
}

/** `groups` alternates group codes and values. */
export function writeRecord(type: string, ...groups: (string | number)[]): string {
  return `${[0, type, ...groups].join('\n')}\n`;
}

export function writePolyline(
  layer: number | string,
  vertices: readonly Coordinates[],
  flags = 1,
): string {
  return [
    writeRecord('POLYLINE', 8, layer, 66, 1, 70, flags),
    ...vertices.map(([x, y]) => writeRecord('VERTEX', 8, layer, 10, x, 20, y)),
    writeRecord('SEQEND'),
  ].join('');
}

export function writeLine(
  layer: number | string,
  [x1, y1]: Coordinates,
  [x2, y2]: Coordinates,
): string {
  return writeRecord('LINE', 8, layer, 10, x1, 20, y1, 11, x2, 21, y2);
}

export function writePoints(layer: number, ...positions: Coordinates[]): string {
  return positions.map(([x, y]) => writeRecord('POINT', 8, layer, 10, x, 20, y)).join('');
}

export function writeText(text: string, [x, y]: Coordinates = [50, 50], layer = 1): string {
  return writeRecord('TEXT', 8, layer, 10, x, 20, y, 1, text);
}

export function writeBlock(name: string, ...records: string[]): string {
  return writeRecord('BLOCK', 2, name, 10, 0, 20, 0) + records.join('') + writeRecord('ENDBLK');
}

export function writePieceBlock(name: string, sizeName: string, ...records: string[]): string {
  return writeBlock(
    'PIECE',
    writeText(`Piece Name: ${name}`),
    writeText(`Size: ${sizeName}`),
    ...records,
  );
}

export function writeSections(recordsBySection: Record<string, readonly string[]>): string {
  const sections = Object.entries(recordsBySection).map(
    ([name, records]) => writeRecord('SECTION', 2, name) + records.join('') + writeRecord('ENDSEC'),
  );
  return sections.join('') + writeRecord('EOF');
}

/** An AAMA file in mm with the sample size M, unless `styleValues` says otherwise. */
export function writeAamaFile(
  blocks: readonly string[],
  styleValues: Record<string, string> = {},
): string {
  const values = { 'Style Name': 'Bodice', 'Sample Size': 'M', Units: 'METRIC', ...styleValues };
  const texts = Object.entries(values).map(([key, value]) => writeText(`${key}: ${value}`));
  return writeSections({ BLOCKS: blocks, ENTITIES: texts });
}

/** A table in mm for the sizes S, M and L, unless `headers` says otherwise. Rules count from 1. */
export function writeRuleTable(
  rules: readonly string[],
  headers: Record<string, string> = {},
): string {
  const values = { UNITS: 'METRIC', 'SIZE LIST': 'S M L', 'SAMPLE SIZE': 'M', ...headers };
  return [
    ...Object.entries(values).map(([key, value]) => `${key}: ${value}`),
    ...rules.map((pairs, index) => `RULE: DELTA ${index + 1}\n${pairs}`),
    'END\n',
  ].join('\n');
}
