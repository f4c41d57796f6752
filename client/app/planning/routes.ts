import type { Flow } from '../navigation/flow';
import { DayMap } from './day-map';
import { Keepers } from './keepers';
import { Planning } from './planning';
import { Reminders } from './reminders';

export interface PlanningParams {
  Planning: { date?: string } | undefined;
  DayMap: { date: string };
  Reminders: undefined;
}

export const planningFlow: Flow<PlanningParams> = {
  screens: {
    Planning: () => Planning,
    DayMap: () => DayMap,
    Reminders: () => Reminders,
  },
  Background: Keepers,
};
