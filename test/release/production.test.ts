import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import axios from 'axios';
import { createThrowawayDatabase } from '../../dev/database';
import { localSettings } from '../../dev/localConfig';
import { startMailbox } from '../../dev/mailbox';
import { CLINIC_FILE } from '../builders/clinicFile';
import { codeIn } from '../fakes/mailbox';
import { connectSocket } from '../support/person';
import { DEVICE } from '../support/signInByCode';

const SERVER = ['--import=tsx', 'server/src/main.ts'];
const folder = mkdtempSync(path.join(tmpdir(), 'andante-'));
const mails = [];
let database, mailbox, env, server, url, member;

const runNode = (args, settings) =>
  promisify(execFile)(process.execPath, args, { env: settings });
const clinicCommand = async (...args) =>
  (await runNode(['--import=tsx', 'server/src/clinic/main.ts', ...args], env))
    .stdout;

const startProductionServer = async () => {
  server = spawn(process.execPath, SERVER, {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [line] = await once(createInterface(server.stdout), 'line');
  return /http:\S+/.exec(JSON.parse(line).msg)[0];
};

const signIn = async email => {
  await axios.post(`${url}/auth/code`, { email });
  const code = mails
    .filter(mail => mail.to === email)
    .map(mail => codeIn(mail.raw))
    .find(Boolean);
  const { accessToken } = (
    await axios.post(`${url}/auth/verify`, { email, code, device: DEVICE })
  ).data.tokens;

  return Object.assign(
    axios.create({
      baseURL: url,
      headers: { Authorization: `Bearer ${accessToken}` },
    }),
    { accessToken },
  );
};

beforeAll(async () => {
  database = await createThrowawayDatabase();
  mailbox = await startMailbox(mail => mails.push(mail));
  env = {
    ...localSettings(database.url),
    SMTP_URL: mailbox.url,
    LOG_LEVEL: 'info',
  };
  url = await startProductionServer();

  writeFileSync(path.join(folder, 'clinic.yaml'), CLINIC_FILE);
  await clinicCommand('apply', path.join(folder, 'clinic.yaml'));

  member = await signIn('new@clinic.invalid');
  await member.post('/me/onboarding', {
    preferredName: 'Noa',
    dateOfBirth: '2003-03-14',
    state: 'NY',
    zone: 'America/New_York',
    agreesToTelehealth: true,
    acceptsPrivacyTerms: true,
  });
});

afterAll(async () => {
  server.kill('SIGKILL');
  rmSync(folder, { recursive: true });
  await mailbox.stop();
  await database.drop();
});

test('a visit booked at a clinic opened from nothing is on the exported bill', async () => {
  const provider = await signIn('okafor@clinic.invalid');
  await provider.post('/schedule/hours', {
    repeats: true,
    weekdays: [1, 3, 5],
    startMinute: 540,
    endMinute: 720,
  });

  const [opening] = (await member.get('/slots/next?state=NY')).data;
  const hold = await member.post('/holds', {
    ...opening,
    state: 'NY',
    clientKey: randomUUID(),
  });
  await member.post(`/holds/${hold.data.id}/pay`, {});

  expect(await clinicCommand('bill')).toMatch(
    /"Noa","new@clinic.invalid","Birth control",.*"75.00"/,
  );
});

test('the server refuses to start without its secrets', async () => {
  await expect(
    runNode(SERVER, { DATABASE_URL: database.url }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('TOKEN_SECRET is required'),
  });
});

test('the server shuts down cleanly with a socket open', async () => {
  await connectSocket(url, member.accessToken);

  server.kill('SIGTERM');

  expect(await once(server, 'exit')).toEqual([0, null]);
});
