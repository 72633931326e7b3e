export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown in rows, not in chips. */
  description?: string;
  disabled?: boolean;
}
