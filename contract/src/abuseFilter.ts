/*
 * Only phrases aimed at a reader. Members need plain words for bodies, sex and
 * what was done or said to them, so everything else is left to reports.
 */
const ATTACKS = [
  /(^|[.!?,] ?|\b(go|just|should|please) )kill (yo)?urself\b/,
  /\bkys\b/,
  /\b(hope (you|u) die|(you|u) (should|deserve to) die)\b/,
  /\bi('ll| will|'m (going to|gonna)) (kill|rape) (you|u)\b/,
  /\bfuck (you|u|off)\b/,
  /\b(you're|youre|you are|ur) (such )?an? (slut|whore|bitch|cunt|retard)\b/,
];

export const isAbusive = (text: string): boolean => {
  const plain = text.toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ');

  return ATTACKS.some(attack => attack.test(plain));
};
