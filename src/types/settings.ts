export type LengthUnit = 'mm' | 'cm' | 'in';

export interface Settings {
  /** The unit of display and entry. Stored lengths are always in mm. */
  readonly unit: LengthUnit;
}
