/** The system's picker dialogs. Each resolves `null` if dismissed. */
export interface DateTimePickers {
  /** Dates are calendar dates in `YYYY-MM-DD` format. */
  pickDate(initialDate: string, maxDate: string): Promise<string | null>;
  /** Times are in 24-hour `HH:mm` format. */
  pickTime(initialTime: string, is24HourClock: boolean): Promise<string | null>;
}
