import { type Mode, type ServiceId, SERVICES } from '../../services';
import type { CheckOutcome } from '../routing';
import { usualModeOf } from '../servicePages';
import { type CheckedServiceId, SHORT_CHECKS } from '../shortChecks';
import { DEADLINES, type UrgentNeedId, WARNING_SIGNS } from '../urgentNeeds';

export const MOST_QUESTIONS = 3;

export type Topic =
  | 'periods'
  | 'symptoms'
  | 'birthControl'
  | 'sex'
  | 'mind'
  | 'living'
  | 'checkup'
  | 'coordinator';

export interface Answer {
  title: string;
  detail?: string;
  topic?: Topic;
  next: Step;
}

export interface Question {
  kind: 'question';
  title: string;
  answers: Answer[];
}

/** The service's short check, as the last question. */
export interface Check {
  kind: 'check';
  serviceId: CheckedServiceId;
  reason: string;
}

export interface Suggestion {
  kind: 'suggestion';
  serviceId: ServiceId;
  mode: Mode;
  inPersonOnly: boolean;
  reason: string;
}

export type Step =
  | Question
  | Check
  | Suggestion
  | { kind: 'urgent'; needs: UrgentNeedId[] }
  | { kind: 'coordinator' };

export const ask = (title: string, answers: Answer[]): Question => ({
  kind: 'question',
  title,
  answers,
});

export const check = (serviceId: CheckedServiceId, reason: string): Check => ({
  kind: 'check',
  serviceId,
  reason,
});

export const urgent = (...needs: UrgentNeedId[]): Step => ({
  kind: 'urgent',
  needs,
});

export const suggest = (serviceId: ServiceId, reason: string): Suggestion => ({
  kind: 'suggestion',
  serviceId,
  mode: usualModeOf(serviceId),
  inPersonOnly: !SERVICES[serviceId].modes.includes('virtual'),
  reason,
});

export const suggestInPerson = (
  serviceId: ServiceId,
  reason: string,
): Suggestion => ({
  ...suggest(serviceId, reason),
  mode: 'in_person',
  inPersonOnly: true,
});

/** The check's warning signs that the finder has not already asked. */
export const signsLeftToAsk = ({ serviceId }: Check): UrgentNeedId[] =>
  SHORT_CHECKS[serviceId].urgentIf.filter(
    need => !WARNING_SIGNS.includes(need) && !DEADLINES.includes(need),
  );

export const afterCheck = (
  { serviceId, reason }: Check,
  outcome: CheckOutcome,
  needs: UrgentNeedId[],
): Step => {
  switch (outcome) {
    case 'urgent':
      return urgent(...needs);
    case 'inPerson':
      return suggestInPerson(
        serviceId,
        `${reason} ${SHORT_CHECKS[serviceId].whyInPerson}`,
      );
    case 'eitherMode':
      return suggest(serviceId, reason);
  }
};
