export const MINIMUM_AGE = 13;
export const ADULT_AGE = 18;

/** Compares calendar days, so a 29 February birthday falls on 1 March in other years. */
export const ageOn = (dateOfBirth: string, today: string): number => {
  const years = Number(today.slice(0, 4)) - Number(dateOfBirth.slice(0, 4));
  const hadBirthday = today.slice(5) >= dateOfBirth.slice(5);

  return hadBirthday ? years : years - 1;
};
