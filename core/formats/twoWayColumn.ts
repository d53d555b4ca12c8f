/** What a cell means in each of two conventions. Undefined where it cannot be written so. */
export type TwoReadings<T> = readonly [T | undefined, T | undefined];

/**
 * A column whose cells can be read in two ways, such as `1.250` or `03/05/2024`. A cell that fits
 * only one convention, such as `0,25` or `31/01/2024`, shows which the column follows.
 */
export class TwoWayColumn<T> {
  private fitsOnlyFirst = false;
  private fitsOnlySecond = false;

  observe([first, second]: TwoReadings<T>) {
    this.fitsOnlyFirst ||= first !== undefined && second === undefined;
    this.fitsOnlySecond ||= first === undefined && second !== undefined;
  }

  /** Once every cell has been observed. Undefined for a cell that stays ambiguous or is unreadable. */
  meaningOf([first, second]: TwoReadings<T>): T | undefined {
    if (first === undefined || second === undefined || first === second) return first ?? second;
    if (this.fitsOnlyFirst === this.fitsOnlySecond) return undefined;
    return this.fitsOnlyFirst ? first : second;
  }
}

export const isUnreadable = ([first, second]: TwoReadings<unknown>) =>
  first === undefined && second === undefined;
