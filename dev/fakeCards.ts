import type { CardsService } from '../src/shared/services/cards.service';

const BRANDS: Record<string, string> = {
  3: 'American Express',
  4: 'Visa',
  5: 'Mastercard',
  6: 'Discover',
};

/** Tokenizes any card. The fake gateway declines one that ends in 0002. */
export const fakeCards: CardsService = {
  tokenize: async ({ number, expiryMonth, expiryYear }) => {
    const last4 = number.slice(-4);
    return {
      token: `card_${last4}`,
      brand: BRANDS[number[0]] ?? 'Card',
      last4,
      expiryMonth,
      expiryYear,
    };
  },
};
