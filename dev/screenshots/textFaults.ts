import type { Page } from 'playwright-core';

const ACROSS = {
  from: 'left',
  to: 'right',
  overflow: 'overflowX',
  slack: 0.5,
} as const;
/** A font's box may overhang its line a little. */
const DOWN = {
  from: 'top',
  to: 'bottom',
  overflow: 'overflowY',
  slack: 2,
} as const;

/** Runs in the page. Gives each text's words, and the boxes around it from the inside out. */
const measureTexts = () =>
  [...document.querySelectorAll('body *')]
    .filter(element => element.checkVisibility())
    .flatMap(element => [...element.childNodes])
    .filter(node => node instanceof Text)
    .map(node => {
      const words = [...node.data.matchAll(/[\p{L}\d]+/gu)].map(word => {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const { left, right, top, bottom } = range.getBoundingClientRect();
        const isBroken = [...range.getClientRects()].some(
          part => part.top > top,
        );
        return { left, right, top, bottom, isBroken };
      });

      const boxes = [];
      for (let box = node.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY, webkitLineClamp } = getComputedStyle(box);
        const { left, right, top, bottom } = box.getBoundingClientRect();
        // Several lines on a button that opens the rest are meant to end in an ellipsis.
        const isExcerpt =
          webkitLineClamp !== 'none' && box.matches('[role="button"] *');
        boxes.push({
          left,
          right,
          top,
          bottom,
          overflowX,
          overflowY,
          isExcerpt,
        });
      }
      return { text: node.data, words, boxes };
    });

type Measured = ReturnType<typeof measureTexts>[number];

/** Text in a box that scrolls can be brought into view, whatever lies around that box. */
const isCut = (
  { words, boxes }: Measured,
  { from, to, overflow, slack }: typeof ACROSS | typeof DOWN,
) => {
  for (const box of boxes.filter(each => each[overflow] !== 'visible')) {
    if (box[overflow] !== 'hidden' || box.isExcerpt) {
      return false;
    }
    if (
      words.some(
        word => word[from] < box[from] - slack || word[to] > box[to] + slack,
      )
    ) {
      return true;
    }
  }
  return false;
};

const isWiderThanScreen = () =>
  document.documentElement.scrollWidth > window.innerWidth;

/** Lists the texts in front that are clipped, run off the screen, or break inside a word. */
export const textFaults = async (page: Page) => {
  const faults: string[] = [];

  for (const measured of await page.evaluate(measureTexts)) {
    const called = JSON.stringify(measured.text);

    if (isCut(measured, ACROSS) || isCut(measured, DOWN)) {
      faults.push(`${called} is cut off`);
    }
    if (measured.words.some(word => word.isBroken)) {
      faults.push(`${called} breaks inside a word`);
    }
  }
  if (await page.evaluate(isWiderThanScreen)) {
    faults.push('The page is wider than the screen');
  }
  return faults;
};
