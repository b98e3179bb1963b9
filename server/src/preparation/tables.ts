import type { Comfort } from '@andante/contract/comfort';
import type { Answers } from '@andante/contract/preparation';
import type { Generated, JSONColumnType } from 'kysely';

export interface PreparationTables {
  visitTopics: {
    id: Generated<string>;
    appointmentId: string;
    text: string;
    position: number;
    isTicked: Generated<boolean>;
    isCarriedOver: Generated<boolean>;
    readBy: string | null;
    createdAt: Date;
  };
  memberStories: {
    memberId: string;
    history: string;
    medicines: string;
    tried: string;
    updatedAt: Date;
  };
  memberComfort: { memberId: string; preferences: JSONColumnType<Comfort> };
  visitComfort: { appointmentId: string; preferences: JSONColumnType<Comfort> };
  visitAnswers: { appointmentId: string; answers: JSONColumnType<Answers> };
}
