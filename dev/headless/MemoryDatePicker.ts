import type {DatePickerOptions} from '../../src/platform/types';

/** A system date dialog in memory. */
export class MemoryDatePicker {
  /** The date that the user picks. Null cancels the dialog. */
  dateToPick: string | null = null;
  readonly openedDialogs: DatePickerOptions[] = [];

  async openDialog(options: DatePickerOptions): Promise<string | null> {
    this.openedDialogs.push(options);
    const {minimumDate = '', maximumDate} = options;
    const date = this.dateToPick;
    if (date && (date < minimumDate || date > maximumDate)) {
      throw new RangeError(
        `dateToPick ${date} is outside the range ${minimumDate}..${maximumDate}`,
      );
    }
    return date;
  }
}
