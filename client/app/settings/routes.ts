import type { Flow } from '../navigation/flow';

export interface SettingsParams {
  Settings: undefined;
  WorkingHours: undefined;
  BlockedPeriodEditor: { periodId?: string; date?: string } | undefined;
}

export const settingsFlow: Flow<SettingsParams> = { screens: {} };
