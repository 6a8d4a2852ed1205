import { createDismissal } from '@/domain/coach/evaluateCoachRules';
import type { Services } from '@/services/Services';

export function dismissRule({ store, clock }: Services, ruleId: string): Promise<void> {
  return store.put('coachDismissals', createDismissal(ruleId, clock.getNow()));
}

export function restoreRule({ store }: Services, ruleId: string): Promise<void> {
  return store.delete('coachDismissals', ruleId);
}
