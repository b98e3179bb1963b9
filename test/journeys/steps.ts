import { see, tap, type } from '../../dev/browser/openPhone';
import { TEN_TOMORROW } from '../support/booking';

export const signInWithMailedCode = async (page, { mailbox }, email) => {
  await type(page, 'Email', email);
  await tap(page, 'Email me a code');
  await see(page, 'Check your email');
  await type(page, '6-digit code', mailbox.codeFor(email));
  await tap(page, 'Continue');
};

/** From "Book a visit" to the last screen before a Birth control visit is booked. */
export const chooseTime = async (page, time = TEN_TOMORROW) => {
  await tap(page, 'Book a visit');
  await tap(page, /^Birth control/);
  await tap(page, 'See times');
  await tap(page, time, 'radio');
  await tap(page, 'Continue');
};
