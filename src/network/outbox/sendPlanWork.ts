import type { OutboxItem } from '../../shared/redux/reducers/outboxReducer';
import type { PlanWork } from '../../shared/redux/work/planWork';
import type { SendTools } from './sendTools';

export const sendPlanWork = async (
  _tools: SendTools,
  _item: OutboxItem<PlanWork>,
): Promise<void> => {};
