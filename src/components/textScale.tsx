import { createContext, type ReactNode, useContext } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { MAX_TEXT_SCALE } from '../styles/fonts';

const PINNED_TEXT_SCALE = 1.3;
/** The width of a long word, at the usual text size. */
const LONG_WORD = 100;

export const TextScaleLimit = createContext(MAX_TEXT_SCALE);

/** What can't scroll away grows less with large text, or it would leave no room for the content. */
export const Pinned = ({ children }: { children: ReactNode }) => (
  <TextScaleLimit value={PINNED_TEXT_SCALE}>{children}</TextScaleLimit>
);

export const useTextScale = (): number =>
  Math.min(useWindowDimensions().fontScale, useContext(TextScaleLimit));

/** A style that fills a wrapping row, and takes a new line before its words would break. */
export const useShareOfRow = (leastWidth = LONG_WORD): ViewStyle => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: leastWidth * useTextScale(),
});
