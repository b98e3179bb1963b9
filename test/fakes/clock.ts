import { addMinutes } from '@andante/contract/time';

/** Thursday at 9:00 in New York. */
export const START_OF_TESTS = '2027-01-07T14:00:00.000Z';

/** Stands still until a test moves it. */
export const createFakeClock = () => {
  let time = new Date(START_OF_TESTS);

  return {
    now: () => time,
    set: (to: Date | string) => {
      time = new Date(to);
    },
    advance: ({ days = 0, hours = 0, minutes = 0, seconds = 0 }) => {
      time = addMinutes(
        time,
        (days * 24 + hours) * 60 + minutes + seconds / 60,
      );
    },
  };
};
