import { ask, check, suggest, suggestInPerson, urgent } from './steps';

export const PERIODS = ask('What about your periods bothers you most?', [
  {
    title: 'Cramps, flow or mood',
    detail: 'Painful, heavy or hard days around a period',
    next: check(
      'period-care',
      'This visit looks into hard periods and how to ease them.',
    ),
  },
  {
    title: 'The timing',
    detail: 'Late, missed, unpredictable or spotting',
    next: check(
      'period-care',
      'This visit looks into why a cycle has changed.',
    ),
  },
  {
    title: 'Pain that goes beyond my period',
    detail: 'Between periods, with sex or pooping, or known endometriosis',
    next: check(
      'endometriosis',
      'This visit has time for pelvic pain that keeps coming back.',
    ),
  },
  {
    title: 'Irregular, with skin or hair changes',
    detail: 'Acne, hair growth or loss, or known PCOS',
    next: ask('Has a clinician looked into this before?', [
      {
        title: 'Yes, and it’s much the same',
        next: suggest(
          'pcos',
          'A follow-up on periods, skin and hair is mostly talk.',
        ),
      },
      {
        title: 'Yes, but something has changed',
        detail:
          'No period for 3 months, fast hair growth or an unexpectedly deeper voice',
        next: suggestInPerson(
          'pcos',
          'Changes like these call for a closer look, and perhaps blood tests.',
        ),
      },
      {
        title: 'No, or I’m not sure',
        next: suggestInPerson(
          'pcos',
          'A first look at periods, skin and hair together may need blood tests.',
        ),
      },
    ]),
  },
]);

export const SYMPTOMS = ask('What do you notice most?', [
  {
    title: 'It burns when I pee',
    detail: 'Or I need to go often or urgently',
    next: check('uti', 'This visit is for burning or urgency when you pee.'),
  },
  {
    title: 'Itching or soreness',
    detail: 'With or without thick, white discharge',
    next: check(
      'yeast-infection',
      'This visit is for vaginal itching and soreness.',
    ),
  },
  {
    title: 'New discharge or a new smell',
    next: suggestInPerson(
      'vaginal-health',
      'New discharge or odor has several causes, and a swab tells them apart.',
    ),
  },
  {
    title: 'A sore, bump or rash',
    next: suggestInPerson(
      'vaginal-health',
      'A provider needs to see a skin change up close, and can test for STIs too.',
    ),
  },
  {
    title: 'Dryness, or something else',
    next: check(
      'vaginal-health',
      'This visit is for anything that feels different in or around the vagina.',
    ),
  },
]);

export const BIRTH_CONTROL = ask('What would you like help with?', [
  {
    title: 'Choosing, switching or stopping',
    detail: 'Or side effects',
    next: suggest(
      'birth-control',
      'Comparing methods is a conversation, with no exam needed.',
    ),
  },
  {
    title: 'Getting the pill, patch or ring',
    next: ask('Can you get a recent blood pressure reading?', [
      {
        title: 'Yes',
        detail: 'From a pharmacy, a home cuff or another visit',
        next: suggest(
          'birth-control',
          'With a blood pressure reading, these can be prescribed by video.',
        ),
      },
      {
        title: 'No, or I’m not sure',
        next: suggestInPerson(
          'birth-control',
          'Methods with estrogen need a blood pressure reading, which we can take at the clinic.',
        ),
      },
    ]),
  },
  {
    title: 'A shot, implant or IUD',
    detail: 'Getting one, checking it or taking it out',
    next: suggestInPerson(
      'birth-control',
      'These methods are hands-on. Placing or removing a device is arranged and priced separately.',
    ),
  },
  {
    title: 'Emergency contraception',
    detail: 'After sex without protection',
    next: urgent('emergencyContraception'),
  },
]);

export const SEX = ask('What’s on your mind?', [
  {
    title: 'A routine STI test',
    detail: 'No symptoms, I’d just like to know',
    next: check('sti', 'This visit works out which tests make sense for you.'),
  },
  {
    title: 'STI symptoms, or a partner’s result',
    next: suggestInPerson(
      'sti',
      'At the clinic you can be tested, and often start treatment, in one visit.',
    ),
  },
  {
    title: 'Pain or bleeding with sex',
    next: suggestInPerson(
      'sexual-health',
      'An exam, if you agree to one, helps find the cause of pain or bleeding.',
    ),
  },
  {
    title: 'Desire, pleasure or safer sex',
    detail: 'Including PrEP, to prevent HIV',
    next: suggest(
      'sexual-health',
      'This visit has room for any question about sex.',
    ),
  },
]);

export const CHECKUP = ask('What kind of checkup?', [
  {
    title: 'A yearly or first gynecology visit',
    detail: 'With a Pap or HPV test, if due',
    next: suggest(
      'well-woman-exam',
      'This checkup covers the screening that’s right for your age and body.',
    ),
  },
  {
    title: 'A breast or chest change',
    detail: 'Such as a new lump',
    next: suggest(
      'well-woman-exam',
      'This visit includes a breast or chest check. Take the soonest time that you can.',
    ),
  },
  {
    title: 'A general physical',
    detail: 'For school, sports, work or myself',
    next: suggest(
      'physical-assessment',
      'This visit covers a general exam and any forms.',
    ),
  },
]);
