const SIMULATION_KEY = 'preview.simulation';

/**
 * Phone conditions that a browser does not have. Set them in the browser's console, for example:
 * `localStorage.setItem('preview.simulation', '{"isRooted":true,"upi":"appList"}')`.
 */
export interface Simulation {
  isRooted?: boolean;
  camera?: 'denied' | 'cancelled';
  location?: 'denied' | 'unavailable';
  notifications?: 'denied' | 'undetermined';
  /** `appList` is the iOS list of installed apps. The default is Android's system chooser. */
  upi?: 'none' | 'appList';
  /** An ISO 639 code. The default is the browser's language list. */
  systemLanguage?: string;
  /** For example 1.3. Chromium enlarges text only while it emulates a mobile device. */
  fontScale?: number;
}

export function readSimulation(): Simulation {
  return JSON.parse(localStorage.getItem(SIMULATION_KEY) ?? '{}') as Simulation;
}
