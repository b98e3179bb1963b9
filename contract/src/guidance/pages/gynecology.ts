import type { ServicePage } from './page';

export const GYNECOLOGY_PAGES = {
  'well-woman-exam': {
    summary: 'A yearly checkup for the body you have, whatever your gender.',
    covers: [
      'Cervical screening (Pap and HPV tests), if due',
      'Breast or chest health and blood pressure',
      'Periods, sex, mood and vaccines',
    ],
    steps: [
      'You talk first, fully dressed, starting with your questions.',
      'Together you choose which checks make sense today.',
      'If you agree to an exam, you undress in private and hear each step before it happens.',
      'You get dressed, then go over what comes next.',
    ],
    exam: 'Optional, and not routine under 21. A pelvic exam is a look and feel inside the vagina. A Pap uses a speculum, a smooth tool that holds it open. You can decline or stop at any time.',
    prepare: [
      'Bring your vaccine record and last Pap result, if you have them.',
      'If a Pap is due, skip vaginal sex, tampons, douching and vaginal creams for 2 days.',
      'Bleeding that day? Ask us before you cancel.',
    ],
    where: 'At the clinic only, since exams, samples and shots are hands-on.',
    notIncluded: 'Lab fees for Pap, HPV, STI or blood tests, and vaccines.',
    urgentIf: ['pregnancyPain', 'heavyBleeding', 'severePain', 'pelvicFever'],
    beforeBooking:
      'A new lump in your breast or chest should be seen within days, not at your next yearly visit.',
  },
  'birth-control': {
    summary: 'Start, switch or stop. Find what fits your body and your plans.',
    covers: [
      'Pill, patch, ring, shot, implant and IUD options',
      'Side effects, mood and period changes',
      'Choices that work alongside hormone therapy',
    ],
    steps: [
      'You say what matters to you, such as lighter periods or nothing to remember.',
      'Your provider asks about your health, to see which methods are safe for you.',
      'You choose, or take time to think. An IUD or implant is placed at a separate clinic visit.',
    ],
    exam: 'Not for most methods. Only an IUD, diaphragm or cap needs a pelvic exam, and you can decline it and choose another method.',
    prepare: [
      'Get a recent blood pressure reading. Many pharmacies take one for free.',
      'Note any migraines with aura, blood clots, smoking or a recent birth.',
    ],
    where:
      'Video works for talking it through, and for the pill, patch or ring. Come in for a shot, anything hands-on with an IUD or implant, or a blood pressure reading.',
    videoLimit: 'Not for a shot, implant or IUD',
    notIncluded:
      'Medication, lab tests, and an IUD or implant with its placement or removal.',
    urgentIf: [
      'emergencyContraception',
      'swollenLeg',
      'pregnancyPain',
      'pelvicFever',
      'iudStrings',
    ],
  },
  'period-care': {
    summary: 'Painful, heavy or unpredictable periods deserve a real answer.',
    covers: [
      'Cramps, heavy flow and spotting',
      'Late, missed or irregular periods',
      'Mood changes, and ways to have fewer periods',
    ],
    steps: [
      'You describe your periods and what they keep you from doing.',
      'Your provider explains the likely causes, and whether a test would help.',
      'You agree on something to try, and when to check how it’s going.',
    ],
    exam: 'Often not needed, and seldom for teens. If a pelvic exam would help, you’ll hear why, and you can decline.',
    prepare: [
      'Note when your last 3 periods began, and how many pads or tampons you use a day.',
      'If your period is late and you could be pregnant, take a home test.',
    ],
    where:
      'Video works well, as it’s mostly talk. Come in for very heavy, long or missing periods, which may need a blood test or an exam.',
    notIncluded: 'Medication, blood tests and ultrasound.',
    urgentIf: ['heavyBleeding', 'severePain', 'pregnancyPain', 'tamponFever'],
  },
  'sexual-health': {
    summary: 'Comfort, desire and safer sex, with no question off limits.',
    covers: [
      'Pain or dryness during sex',
      'Desire, arousal and orgasm',
      'Safer sex and PrEP, the medicine that prevents HIV',
    ],
    steps: [
      'You share as much as you like, in your own words. We assume nothing about your partners.',
      'Together you look at what may play a part: body, medicines, stress or relationships.',
      'You leave with options, which may include treatment, pelvic floor therapy or counseling.',
    ],
    exam: 'Usually offered for pain, and rarely otherwise. You can decline, stop partway or leave it for another day.',
    prepare: ['Note when it began, and what makes it better or worse.'],
    where:
      'Video works for questions and advice. Come in for pain or bleeding with sex, a sore, a lump or a skin change. PrEP needs a blood test first.',
    videoLimit: 'Not for pain or bleeding',
    notIncluded: 'Medication, lab tests and pelvic floor therapy.',
    urgentIf: [
      'severePain',
      'pelvicFever',
      'emergencyContraception',
      'hivExposure',
      'recentAssault',
    ],
  },
  endometriosis: {
    summary: 'Time to tell the whole story of your pain, and be believed.',
    covers: [
      'Pelvic pain during or between periods',
      'Pain with sex, peeing or pooping',
      'Treatment, flare plans and fertility questions',
    ],
    steps: [
      'You tell your story, including what you’ve already tried.',
      'Your provider explains whether it fits endometriosis, where tissue like the lining of the uterus grows elsewhere.',
      'You make a plan together. Treatment can often start without surgery.',
    ],
    exam: 'A gentle pelvic exam is usually offered. You can decline, or save it for a day with less pain.',
    prepare: [
      'Jot down when it hurts, where and how much. Even a few days helps.',
      'Gather any earlier scans or surgery notes.',
    ],
    where:
      'Video works for your history and for follow-ups. Come in if you’ve never been examined for it, or the pain is new or worse.',
    notIncluded: 'Medication, ultrasound or MRI, physical therapy and surgery.',
    urgentIf: ['severePain', 'heavyBleeding', 'pregnancyPain'],
  },
  pcos: {
    summary:
      'Care for polycystic ovary syndrome, a hormone condition also called PMOS.',
    covers: [
      'Irregular or missing periods',
      'Acne, and hair growth or loss that bothers you',
      'Blood sugar and long-term health',
    ],
    steps: [
      'You say which changes bother you, and which don’t.',
      'Your provider may order blood tests or an ultrasound to rule out other causes.',
      'You build a plan around your own goals.',
    ],
    exam: 'Optional. Your provider may ask to look at your skin and hair. You can decline any part, including being weighed.',
    prepare: [
      'Note your recent period dates, and gather any earlier lab results.',
      'Ask your coordinator whether to fast for blood tests.',
    ],
    where:
      'Video works for follow-ups. Come in for a first assessment, after 3 months without a period, or for hair growth or a deeper voice that came on fast and unexpectedly.',
    videoLimit: 'Best for a follow-up',
    notIncluded: 'Medication, blood tests and ultrasound.',
    urgentIf: ['severePain', 'heavyBleeding', 'pregnancyPain'],
  },
} satisfies Record<string, ServicePage>;
