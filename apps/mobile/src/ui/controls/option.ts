import type { LucideIcon } from 'lucide-react-native';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown in rows, not in chips. */
  description?: string;
  /** Shown in rows, not in chips. */
  icon?: LucideIcon;
  disabled?: boolean;
}
