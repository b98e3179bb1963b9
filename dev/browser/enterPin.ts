import type { Page } from 'playwright-core';
import { tap } from './openPhone';

export const enterPin = async (page: Page, pin: string) => {
  for (const digit of pin) {
    await tap(page, digit);
  }
};
