import type { Flow } from '../navigation/flow';

export interface PlanningParams {
  Planning: { date?: string } | undefined;
  Reminders: undefined;
}

export const planningFlow: Flow<PlanningParams> = { screens: {} };
