export type PlanWork = { lane: 'plan' };
