import { screen } from '@testing-library/react-native';
import { insertProvider } from '../../builders/people';
import { ownThread, requestRefill, say } from '../../support/chat';
import { openApp, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

describe('when a member has written', () => {
  let member;

  beforeEach(async () => {
    member = await clinic.member();
    await openApp(clinic, { as: await clinic.coordinator() });
    await screen.findByText('Tess · nobody waiting');
    await say(member, 'Which visit do I need?');
  });

  const openThread = async () => {
    await tap(/Which visit do I need/);
    await screen.findByRole('button', { name: 'Claim' });
  };

  test('the inbox shows that a colleague is replying', async () => {
    const omar = await clinic.coordinator({ preferredName: 'Omar Siddiqui' });
    await screen.findByText('Which visit do I need?');

    (await omar.connect()).emit('thread:typing', { memberId: member.id });

    expect(await screen.findByText('Omar is replying…')).toBeOnTheScreen();
  });

  test('a claimed thread can be handed over', async () => {
    await clinic.coordinator({ preferredName: 'Omar Siddiqui' });
    await openThread();
    await tap('Claim');

    await tap('Hand over');
    await tap('Omar Siddiqui', 'radio');

    expect(await screen.findByText('With Omar')).toBeOnTheScreen();
  });

  test('"No reply needed" leaves nobody waiting', async () => {
    await screen.findByText('Tess · 1 person waiting');
    await openThread();

    await tap('No reply needed');
    await tap('Back');

    expect(await screen.findByText('Tess · nobody waiting')).toBeOnTheScreen();
  });

  test('a note is kept out of the member’s thread', async () => {
    await openThread();
    await tap('Notes', 'tab');
    await type('Note for coordinators', 'Prefers mornings');

    await tap('Add note');

    await screen.findByRole('tab', { name: 'Notes (1)' });
    expect((await ownThread(member)).messages).toHaveLength(1);
  });

  test('a note is not offered again if its tab is left while it saves', async () => {
    await openThread();
    await tap('Notes', 'tab');
    await type('Note for coordinators', 'Prefers mornings');
    await tap('Add note');

    await tap('Messages', 'tab');

    await tap('Notes (1)', 'tab');
    expect(
      await screen.findByLabelText('Note for coordinators'),
    ).toHaveDisplayValue('');
  });

  test('a saved reply goes in after what was already typed', async () => {
    await openThread();
    await type('Message', 'Hi Noa,');
    await tap('Saved replies');
    await tap('New saved reply');
    await type('Title', 'Welcome');
    await type('Reply', 'There’s no rush.');
    await tap('Save reply');

    await tap('Saved replies');
    await tap(/no rush/);

    expect(screen.getByLabelText('Message').props.value).toBe(
      'Hi Noa,\n\nThere’s no rush.',
    );
  });

  test('a suggested visit stays attached while another tab is read', async () => {
    await openThread();
    await tap('Suggest a visit');
    await tap(/^Birth control/);
    await tap('Details', 'tab');

    await tap('Messages', 'tab');

    expect(await screen.findByText('Suggested visit')).toBeOnTheScreen();
  });
});

test('a refill goes to a prescriber who is found among many by search', async () => {
  const usualNames = Array.from({ length: 25 }, () => 'Dr. Amara Okafor');
  for (const name of [...usualNames, 'Zoë Núñez']) {
    await insertProvider(clinic.context, {
      preferredName: name,
      shortName: name,
    });
  }
  await requestRefill(await clinic.member());
  await openApp(clinic, { as: await clinic.coordinator() });
  await tap('Send to a prescriber');
  await type('Search', 'nunez');
  await tap(/Zoë Núñez/, 'radio');

  await tap('Send to Zoë Núñez');

  expect(await screen.findByText('With Zoë Núñez')).toBeOnTheScreen();
});

test('a refill that nobody is licensed to decide can be closed', async () => {
  const member = await clinic.member({ state: 'TX' });
  await requestRefill(member);
  await openApp(clinic, { as: await clinic.coordinator() });
  await tap('Send to a prescriber');

  await tap('Close this request');

  expect(await screen.findByText('No refill is waiting')).toBeOnTheScreen();
});
