import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { addressesFlow } from '../addresses/routes';
import {
  appointmentsFlow,
  type AppointmentsParams,
} from '../appointments/routes';
import { bookingFlow, type BookingParams } from '../booking/routes';
import { clientsFlow, type ClientsParams } from '../clients/routes';
import { importFlow, type ImportParams } from '../import/routes';
import { planningFlow, type PlanningParams } from '../planning/routes';
import { servicesFlow, type ServicesParams } from '../services/routes';
import { settingsFlow, type SettingsParams } from '../settings/routes';
import { syncFlow, type SyncParams } from '../sync/routes';

export const flows = [
  planningFlow,
  bookingFlow,
  appointmentsFlow,
  clientsFlow,
  importFlow,
  addressesFlow,
  servicesFlow,
  settingsFlow,
  syncFlow,
];

type FlowParams = PlanningParams &
  BookingParams &
  AppointmentsParams &
  ClientsParams &
  ImportParams &
  ServicesParams &
  SettingsParams &
  SyncParams;

export type TabName = 'Planning' | 'Clients' | 'Services' | 'Settings';

export type RouteParams = { [Name in keyof FlowParams]: FlowParams[Name] } & {
  Tabs: NavigatorScreenParams<Pick<FlowParams, TabName>> | undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation`, the way React Navigation's docs give it.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
