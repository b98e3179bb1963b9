export interface Helpline {
  name: string;
  about: string;
  /** As people know it. Only its digits are dialed. */
  phone: string;
  text?: { number: string; word?: string };
}

const helplines = {
  emergency: {
    name: 'Emergency services',
    about: 'A medical emergency, or danger right now',
    phone: '911',
  },
  crisis: {
    name: '988 Suicide & Crisis Lifeline',
    about: 'Free, any hour, for any kind of distress',
    phone: '988',
    text: { number: '988' },
  },
  sexualAssault: {
    name: 'RAINN sexual assault hotline',
    about: 'Free, any hour, however long ago it was',
    phone: '800-656-4673',
    text: { number: '64673', word: 'HOPE' },
  },
  domesticViolence: {
    name: 'National Domestic Violence Hotline',
    about: 'Free, any hour, if someone scares you',
    phone: '800-799-7233',
    text: { number: '88788', word: 'START' },
  },
  poison: {
    name: 'Poison Help',
    about: 'Free, any hour, for a wrong dose or a poison',
    phone: '800-222-1222',
  },
  lgbtqYouth: {
    name: 'The Trevor Project',
    about: 'Free, any hour, for LGBTQ+ young people',
    phone: '866-488-7386',
  },
  trans: {
    name: 'Trans Lifeline',
    about: 'Support from trans peers, some weekday hours',
    phone: '877-565-8860',
  },
  eatingDisorders: {
    name: 'National Alliance for Eating Disorders',
    about: 'Support on weekdays. Not a crisis line',
    phone: '866-662-1235',
  },
} satisfies Record<string, Helpline>;

export type HelplineId = keyof typeof helplines;
export const HELPLINES: Record<HelplineId, Helpline> = helplines;

/** For places with no way to the full list. */
export const EMERGENCY_LINE =
  'In an emergency, call 911. In a crisis, call or text 988.';
