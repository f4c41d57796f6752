import type { Flow } from '../navigation/flow';
import { BlockedPeriodEditor } from './blocked-period-editor';
import { BlockedPeriods } from './blocked-periods';
import { BusinessDetails } from './business-details';
import { ChangePassword } from './change-password';
import { DeleteAccount } from './delete-account';
import { HomeBase } from './home-base';
import { Settings } from './settings';
import { WorkingHours } from './working-hours';

export interface SettingsParams {
  Settings: undefined;
  BusinessDetails: undefined;
  HomeBase: undefined;
  WorkingHours: undefined;
  BlockedPeriods: undefined;
  BlockedPeriodEditor: { periodId?: string; date?: string } | undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
}

export const settingsFlow: Flow<SettingsParams> = {
  screens: {
    Settings: () => Settings,
    BusinessDetails: () => BusinessDetails,
    HomeBase: () => HomeBase,
    WorkingHours: () => WorkingHours,
    BlockedPeriods: () => BlockedPeriods,
    BlockedPeriodEditor: () => BlockedPeriodEditor,
    ChangePassword: () => ChangePassword,
    DeleteAccount: () => DeleteAccount,
  },
};
