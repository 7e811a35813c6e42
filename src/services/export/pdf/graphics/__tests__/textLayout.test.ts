import { createTextStyle } from '../graphics';
import { wrapText } from '../textLayout';

function wrapAt(characterCount: number, text: string): string[] {
  return wrapText({ text, style: createTextStyle(10) }, characterCount, (line) => line.length);
}

describe('wrapText', () => {
  it('breaks at the last space that fits', () => {
    expect(wrapAt(12, 'Upper left side front')).toEqual(['Upper left', 'side front']);
  });

  it('breaks inside a word that is wider than the line', () => {
    expect(wrapAt(8, 'Vorderteilbesatz')).toEqual(['Vorderte', 'ilbesatz']);
  });

  it('keeps a revision number with its word', () => {
    expect(wrapAt(10, 'Bodice Rev 2')).toEqual(['Bodice', 'Rev 2']);
  });
});
