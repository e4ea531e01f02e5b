export interface MomentInputProps {
  label: string;
  /** The part of the value that this input changes, in the device's zone. */
  mode: "date" | "time";
  value: Date;
  onChange: (value: Date) => void;
}
