/** The inks of a printed page. Sizes take theirs from the size palette. */
export const printColors = {
  text: '#14141F',
  mutedText: '#55555F',
  accent: '#0369A1',
  guide: '#8A8F99',
  sewLine: '#A9AEB7',
  rule: '#D3D6DD',
  alignmentMark: '#E6E8EC',
  panel: '#F3F6FA',
  pieceFill: '#DCEBF7',
  paper: '#FFFFFF',
} as const;
