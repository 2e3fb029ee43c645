import type { ReactNode } from 'react';

import { ItemRoute } from '../../components/item-route';
import {
  findReadingPlan,
  listPlanDays,
  type PlanDay,
  type ReadingPlan,
} from '../../core/reading/reading-plan-repository';
import type { Connection } from '../../db/database';

export type PlanWithDays = ReadingPlan & { days: PlanDay[] };

async function findPlanWithDays(connection: Connection, planId: string): Promise<PlanWithDays | null> {
  const plan = await findReadingPlan(connection, planId);
  return plan && { ...plan, days: await listPlanDays(connection, { planId }) };
}

export function ReadingPlanRoute({ children }: { children: (plan: PlanWithDays) => ReactNode }): ReactNode {
  return (
    <ItemRoute noun="plan" find={findPlanWithDays}>
      {children}
    </ItemRoute>
  );
}
