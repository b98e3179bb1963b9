import type { Page } from 'playwright-core';
import { drawPillPack } from '../sample/pillPack';
import { tap } from './openPhone';

/** Taps Library and answers the file dialog that stands in for it. */
export const pickPhoto = async (page: Page, bytes?: Buffer) => {
  const dialog = page.waitForEvent('filechooser');
  await tap(page, 'Library');

  await (
    await dialog
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: bytes ?? (await drawPillPack()),
  });
};
