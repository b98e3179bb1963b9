import type { BookingChange, Suggestion } from '@andante/contract/chat';
import type { RefillStatus } from '@andante/contract/refills';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ChatTables {
  photos: {
    id: string;
    uploaderId: string;
    small: Buffer;
    large: Buffer;
    createdAt: Date;
  };
  refillRequests: {
    id: Generated<string>;
    memberId: string;
    medicationName: string;
    pharmacy: string;
    drugLabelRef: string | null;
    status: RefillStatus;
    providerId: string | null;
    note: string | null;
    createdAt: Date;
    updatedAt: Date;
  };
  chatThreads: {
    memberId: string;
    coordinatorId: string | null;
    lastSequence: number;
    lastMessageAt: Date;
    waitingSince: Date | null;
    memberReadSequence: Generated<number>;
    staffReadSequence: Generated<number>;
    notifiedSequence: Generated<number>;
    inboxRank: GeneratedAlways<string>;
  };
  chatMessages: {
    memberId: string;
    sequence: Generated<number>;
    clientId: string;
    senderId: string;
    text: string;
    photoId: string | null;
    refillId: string | null;
    suggestion: Suggestion | null;
    booking: BookingChange | null;
    answersUpTo: Generated<number>;
    sentAt: Date;
  };
  threadNotes: {
    id: string;
    memberId: string;
    authorId: string;
    text: string;
    createdAt: Date;
  };
  savedReplies: { id: string; title: string; text: string };
}
