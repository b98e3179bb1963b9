import { screen } from '@testing-library/react-native';
import { ALDER_HOUSE } from '../../builders/catalog';
import { insertProvider } from '../../builders/people';
import { openApp, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const SIXTEEN = { dateOfBirth: '2010-06-01' };

const openServices = async memberDetails => {
  await clinic.provider({ hours: { weekdays: [5] } });
  await clinic.provider({
    preferredName: 'Sam Reyes, NP',
    hours: { weekdays: [2], locationId: ALDER_HOUSE },
  });
  const app = await openApp(clinic, {
    as: await clinic.memberWithCard(memberDetails),
  });
  await tap('Book a visit');
  return app;
};

const changeService = (id, changes) =>
  clinic.db.updateTable('services').set(changes).where('id', '=', id).execute();

const search = text => type('Search a symptom or visit', text);

const heading = name => screen.findByRole('heading', { name });

const button = name => screen.findByRole('button', { name });

const answer = async name => {
  await tap(name, 'radio');
  await tap('Continue');
};

const openFinder = async () => {
  await openServices();
  await tap(/^Not sure which visit/);
};

describe('the list', () => {
  test('a row gives the price, length, modes and next opening', async () => {
    await openServices();

    expect(
      await button(
        'Birth control, $90, 30 minutes, Virtual or In person. Next: Tomorrow at 9:00 AM EST',
      ),
    ).toBeOnTheScreen();
  });

  test('a category shows its own services', async () => {
    await openServices();

    await tap('Mental health', 'tab');

    expect(await button(/^Anxiety and depression/)).toBeOnTheScreen();
  });

  test('a search for a service that the clinic has switched off says so', async () => {
    await changeService('adhd', { offered: false });
    await openServices();

    await search('can’t focus');

    expect(await heading('We don’t offer “ADHD” right now')).toBeOnTheScreen();
  });

  test('an urgent search gives its advice offline', async () => {
    const app = await openServices();
    await app.goOffline();

    await search('Plan B');

    expect(
      await heading('Get emergency contraception today'),
    ).toBeOnTheScreen();
  });

  test('care that we don’t offer leads to the coordinator', async () => {
    await openServices();
    await search('prenatal');

    await tap('Message your coordinator');

    expect(
      await screen.findByRole('tab', { name: /^Chat/, selected: true }),
    ).toBeOnTheScreen();
  });
});

describe('a service page', () => {
  test('the soonest opening goes straight to paying', async () => {
    await openServices();
    await tap(/^Birth control/);

    await tap(/^Soonest opening/);

    expect(await button('Confirm and pay $90')).toBeOnTheScreen();
  });

  test('STI testing offers the clinic first, though video is sooner', async () => {
    await openServices();

    await tap(/^STI testing/);

    expect(
      await screen.findByText('Tue, Jan 12 at 9:00 AM EST'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Tomorrow at 9:00 AM EST')).toBeNull();
  });

  test('a member who is too young is told the age and can’t book', async () => {
    await changeService('pcos', { minAge: 18 });
    await openServices(SIXTEEN);

    await tap(/^PCOS care/);

    expect(
      await screen.findByText('This visit is for ages 18 and up'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See times' })).toBeNull();
  });
});

describe('a clinic with twelve providers', () => {
  const listedProviders = () => screen.findAllByText('Gynecologist · she/her');

  beforeEach(async () => {
    for (const name of [...'ABCDEFGHI', 'José Peña']) {
      await insertProvider(clinic.context, { preferredName: `Dr. ${name}` });
    }
    await openServices();
    await tap(/^Birth control/);
  });

  test('a service page starts with five of them', async () => {
    expect(await listedProviders()).toHaveLength(5);
  });

  test('a service page shows the rest when asked', async () => {
    await tap('Show more providers');

    expect(await listedProviders()).toHaveLength(12);
  });

  test('the provider filter finds a name typed without its accents', async () => {
    await tap('See times');
    await tap('Provider: Any provider');

    await type('Search', 'pena jose');

    expect(
      screen.getByRole('radio', { name: /Gynecologist/ }),
    ).toHaveTextContent(/José Peña/);
  });
});

describe('the short check', () => {
  test('a reason to come in swaps a chosen video time for the clinic’s times', async () => {
    await openServices();
    await tap(/^UTI treatment/);
    await tap(/^Soonest opening/);

    await tap(/^Blood in your pee/, 'checkbox');
    await tap('Continue in person');

    expect(await screen.findByText('Sam Reyes, NP')).toBeOnTheScreen();
    expect(screen.queryByText('Dr. Amara Okafor')).toBeNull();
  });

  test('someone under 18 is sent to the clinic for a UTI without being asked', async () => {
    await openServices(SIXTEEN);
    await tap(/^UTI treatment/);

    await tap('See times');

    expect(await button('Continue in person')).toBeOnTheScreen();
  });

  test('a coordinator is told to put it to the member', async () => {
    await clinic.member();
    await openApp(clinic, { as: await clinic.coordinator() });
    await tap('Book for a member');
    await type('Search by name or email', 'Noa');
    await tap(/^Noa/);
    await tap(/^UTI treatment/);

    await tap('See times');

    expect(
      await screen.findByText('Ask Noa before you book'),
    ).toBeOnTheScreen();
  });
});

describe('the finder', () => {
  test('its suggestion goes on to the times without asking the check again', async () => {
    await openFinder();
    await tap('None of these apply');
    await answer(/^Something feels off/);
    await answer(/^It burns when I pee/);
    await tap('None of these apply');

    await tap('See times');

    expect(await heading('Choose a time')).toBeOnTheScreen();
  });

  test('going back keeps the earlier answer', async () => {
    await openFinder();
    await tap('None of these apply');
    await answer(/^My periods/);

    await tap('Back');

    expect(
      await screen.findByRole('radio', { name: /^My periods/ }),
    ).toBeChecked();
  });

  test('closing it returns to the list', async () => {
    await openFinder();
    await tap('None of these apply');
    await answer(/^Everyday health/);
    await answer('Sleep');

    await tap('Close');

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  });

  test('after the crisis line, counseling can still be booked', async () => {
    await openFinder();
    await tap(/^Thoughts of suicide/, 'checkbox');
    await tap('See what to do now');
    await heading('Call or text 988 now');

    await tap(/^Anxiety and depression/);
    await tap(/^Soonest opening/);

    expect(await button('Confirm and pay $90')).toBeOnTheScreen();
  });
});

describe('Get help now, signed out and offline', () => {
  const openHelp = async () => {
    const app = await openApp(clinic);
    await app.goOffline();
    await tap('Get help now');
    return app.phone.device;
  };

  test('a helpline’s number is dialed', async () => {
    const device = await openHelp();

    await tap('Call 800-656-4673');

    expect(device.openedUrls).toEqual(['tel:8006564673']);
  });

  test('a text opens with its word filled in', async () => {
    const device = await openHelp();

    await tap('Text START to 88788');

    expect(device.openedUrls).toEqual(['sms:88788&body=START']);
  });

  test('a device that can’t call says what to do instead', async () => {
    const device = await openHelp();
    device.openUrl = () => Promise.reject(new Error('No app for this address'));

    await tap('Call 911');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Call 911 from any phone/,
    );
  });

  test('a deadline opens its advice', async () => {
    await openHelp();

    await tap(/^May have been exposed to HIV/);

    expect(await heading('Ask for PEP now, within 72 hours')).toBeOnTheScreen();
  });
});
