/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  title: string;
  /** "YYYY-MM-DD" or "HH:mm", by `mode`. */
  value: string;
  /** Called when the user confirms, after `onClose`. */
  onChange: (value: string) => void;
  onClose: () => void;
}
