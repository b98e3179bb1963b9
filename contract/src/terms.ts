export type TermsName = 'telehealth' | 'privacy';

export interface Terms {
  title: string;
  sections: { heading: string; body: string }[];
}

export const CURRENT_TERMS_VERSION = '2027-01';

/** Members can reread what they agreed to, so new wording is a new version beside the old. */
export const TERMS: Record<string, Record<TermsName, Terms>> = {
  '2027-01': {
    telehealth: {
      title: 'Care by telehealth',
      sections: [
        {
          heading: 'What it is',
          body: 'A virtual visit is a live video or audio conversation with a provider who is licensed in the state you are in at the time. We ask where you are when you book and again before you join.',
        },
        {
          heading: 'What it can’t do',
          body: 'Your provider can’t examine you or take samples by video, and may ask you to come in. Andante is not for emergencies. If you are in danger, call 911. For a mental health crisis, call or text 988.',
        },
        {
          heading: 'Your privacy on a call',
          body: 'Calls are encrypted and are not recorded. Your provider writes a note and a summary, as they would in person. Choose a place where you can speak freely.',
        },
        {
          heading: 'If the connection fails',
          body: 'The app reconnects to the same call. If it can’t, you can ask your provider to phone you.',
        },
        {
          heading: 'Prices and changes',
          body: 'You see the price before you book. Lab tests, devices and medicines cost extra. You can cancel or reschedule for free until 24 hours before a visit. After that you can still cancel, with no refund. If the clinic cancels, you always get a full refund.',
        },
        {
          heading: 'It’s your choice',
          body: 'You can pause or end a visit at any time, and you can choose in-person care instead.',
        },
      ],
    },
    privacy: {
      title: 'Privacy terms',
      sections: [
        {
          heading: 'What we keep',
          body: 'Your profile, visits, payments, messages and photos, your records and care plan, your journal, and your comments and likes. What you type in the visit search and the visit finder stays on your phone.',
        },
        {
          heading: 'Who can see it',
          body: 'Providers you have a visit with can read your chart. What you say in a mental health visit is read only by your mental health providers. Coordinators see your messages, refills and bookings, but not your chart. A journal entry you don’t share is shown to nobody else. Comments show your preferred name only.',
        },
        {
          heading: 'What we don’t do',
          body: 'We don’t sell your information, show ads or use trackers. Notifications and email never name a service, a provider or a medicine.',
        },
        {
          heading: 'When the law requires sharing',
          body: 'The clinic may have to share information to protect someone from serious harm, to report abuse or certain infections, or to follow a court order.',
        },
        {
          heading: 'If you are under 18',
          body: 'The app sends nothing to a parent or guardian by itself. Depending on your state and the kind of care, they may have a right to see your records, and a bill or card statement can show a charge. Ask your provider what can stay private before you share it.',
        },
        {
          heading: 'Your choices',
          body: 'In Profile & Settings you can see which staff opened your chart, get a copy of your data, and delete your account. Deleting erases your sign-in, cards, comments and likes. The clinic keeps your medical and payment records for as long as the law requires.',
        },
      ],
    },
  },
};
