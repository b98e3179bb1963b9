import { screen, waitFor } from '@testing-library/react-native';
import { at, FRIDAY_MORNINGS, TEN_TOMORROW } from '../../support/booking';
import { openApp, tap } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';
import { continueWith, openTimes, see } from '../../support/bookingSteps';

const clinic = setUpClinic();
let member;

beforeEach(async () => {
  clinic.gateway.billing = 'card';
  member = await clinic.memberWithCard();
  await clinic.provider({ hours: FRIDAY_MORNINGS });
});

describe('a coordinator booking for a member', () => {
  const reviewFor = async ({ id }) => {
    await openApp(clinic, { as: await clinic.coordinator() });
    await openTimes({ forMember: { id, name: 'Noa', state: 'NY' } });
    await continueWith(TEN_TOMORROW);
    await see('We’re holding this time');
  };

  test('cannot charge the saved card before the member has agreed', async () => {
    await reviewFor(member);

    await see('Visa ending 4242');

    expect(screen.getByLabelText('Confirm and pay $90')).toBeDisabled();
  });

  test('charges the saved card once the member has agreed', async () => {
    await reviewFor(member);

    await tap(/^Noa agreed/, 'checkbox');
    await tap('Confirm and pay $90');

    expect(await see('Noa is booked')).toBeOnTheScreen();
  });

  test('sends the time to the chat when no card is saved', async () => {
    const withoutCard = await clinic.member();
    await reviewFor(withoutCard);

    await tap('Send as a suggested visit');

    await waitFor(async () =>
      expect((await withoutCard.get('/thread')).body.messages).toMatchObject([
        {
          suggestion: {
            serviceId: 'birth-control',
            opening: { start: at('10:00') },
          },
        },
      ]),
    );
  });
});
