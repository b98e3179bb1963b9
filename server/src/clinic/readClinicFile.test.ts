import { CLINIC_FILE } from '../../../test/builders/clinicFile';
import { readClinicFile } from './readClinicFile';

const readWith = (usual, other) =>
  readClinicFile(CLINIC_FILE.replace(usual, other));

test('a service gets its price, its length and the defaults', () => {
  expect(readClinicFile(CLINIC_FILE).services).toEqual([
    {
      name: 'birth-control',
      price: 7500,
      length: 45,
      'minimum age': 13,
      offered: true,
    },
  ]);
});

test('chat hours may run through the weekend and until midnight', () => {
  expect(
    readWith('Mon-Fri 8am-6pm', 'Sat-Sun 9:30am-12am').clinic['chat hours'],
  ).toEqual([
    { weekday: 6, startMinute: 570, endMinute: 1440 },
    { weekday: 7, startMinute: 570, endMinute: 1440 },
  ]);
});

test.each([
  ['in: NY', 'in: ny'],
  ['in: NY', 'in: [New York]'],
  ['$75', '75'],
  ['$75', '$ 75.00'],
  ['45 min', '45'],
  ['45 min', '0.75 hours'],
  ['America/New_York', 'america/new york'],
  ['America/New_York', 'Eastern'],
  ['518-555-0100', '+1 (518) 555 0100'],
  ['Mon-Fri 8am-6pm', 'Monday to Friday 08:00–18:00'],
  ['Mon-Fri 8am-6pm', 'mon - fri 8 A.M. - 6 P.M.'],
  ['chat hours', 'Chat_Hours'],
  ['role: provider', 'role: Provider'],
  ['prescribes: yes', 'prescribes: TRUE'],
  ['tess@clinic', 'Tess@Clinic'],
  ['name: Birth control', 'name: birth-control'],
  [/\n/g, '\r\n'],
  [/\n/g, '\r'],
  [/: /g, ':\u00a0'],
  [/^/, '\uFEFF'],
])('%p may be written %j', (usual, other) => {
  expect(readWith(usual, other)).toEqual(readClinicFile(CLINIC_FILE));
});

test.each([
  ['$75', '75,50', 'Line 11, services, price: "75,50" is not a price'],
  ['45 min', '5 hours', 'Line 12, services, length: "5 hours" is not a length'],
  ['in: NY', 'in: New Yrok', 'Line 23, staff, licensed in: Choose a US state'],
  ['America/New_York', 'EST', 'Line 4, clinic, zone: "EST" is not a time zone'],
  [
    '8am-6pm',
    '8-6',
    'Line 5, clinic, chat hours: "Mon-Fri 8-6" is not days and hours',
  ],
  ['8am-6pm', '1:00-5pm', 'Line 5, clinic, chat hours'],
  [
    'prescribes',
    'perscribes',
    'Line 24, staff, perscribes: The settings here are',
  ],
  [
    'locations: Alder House',
    'locations: Elder House',
    'Line 22, staff, locations: "Elder House" is not one of',
  ],
  ['okafor@', 'TESS@', 'Line 18, staff, email: This is listed twice.'],
  [
    '    title: Gynecologist\n',
    '',
    'Line 17, staff, title: A provider needs this.',
  ],
  ['    price', '\tprice', 'Line 11: Tabs are not allowed'],
  [
    '48 Alder Row,',
    '48 Alder Row #2,',
    'Line 8: YAML would drop "#2, Fernhill, NY"',
  ],
  ['Marlow', 'Marl\uFFFDw', 'saved as UTF-8'],
])(
  '%j written as %j is refused with its place and cause',
  (usual, other, message) => {
    expect(() => readWith(usual, other)).toThrow(message);
  },
);
