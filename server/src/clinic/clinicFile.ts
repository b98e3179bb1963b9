import { MINIMUM_AGE } from '@andante/contract/age';
import {
  email,
  optionalPhone,
  optionalText,
  requiredText,
  text,
} from '@andante/contract/fields';
import { MAX_BIO_LENGTH } from '@andante/contract/profile';
import { state } from '@andante/contract/states';
import { z } from 'zod';
import {
  age,
  lengthMinutes,
  listOf,
  oneService,
  openHours,
  plain,
  priceCents,
  serviceOrCategory,
  yesOrNo,
  zoneName,
} from './spellings';

const name = requiredText(100, 'Give a name.');

const section = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.strictObject(
    shape,
    `The settings here are: ${Object.keys(shape).join(', ')}.`,
  );

const clinic = section({
  name,
  phone: optionalPhone.pipe(z.string('Give the clinic’s phone number.')),
  zone: zoneName,
  'chat hours': listOf(openHours)
    .transform(hours => hours.flat())
    .refine(
      hours => hours.length > 0,
      'Give the hours when coordinators answer.',
    ),
});

const location = section({
  name,
  address: requiredText(200, 'Give an address.'),
  zone: zoneName.optional(),
});

const service = section({
  name: oneService,
  price: priceCents,
  length: lengthMinutes,
  'minimum age': age.default(MINIMUM_AGE),
  offered: yesOrNo.default(true),
});

const PROVIDER_SETTINGS = {
  title: requiredText(100, 'Give a title.').optional(),
  'short name': name.optional(),
  bio: text(MAX_BIO_LENGTH).optional(),
  zone: zoneName.optional(),
  services: listOf(serviceOrCategory).optional(),
  locations: listOf(name).optional(),
  'licensed in': listOf(state).optional(),
  prescribes: yesOrNo.optional(),
};

const person = section({
  name,
  email,
  role: z
    .string('Give a role.')
    .trim()
    .toLowerCase()
    .pipe(
      z.enum(
        ['provider', 'coordinator', 'editor'],
        'A role is provider, coordinator or editor.',
      ),
    ),
  pronouns: optionalText(40),
  ...PROVIDER_SETTINGS,
}).superRefine((given, context) => {
  const refuse = (setting: string, message: string) =>
    context.addIssue({ code: 'custom', path: [setting], message });

  if (given.role === 'provider') {
    ['title', 'services', 'licensed in']
      .filter(setting => !(setting in given))
      .forEach(setting => refuse(setting, 'A provider needs this.'));
  } else {
    Object.keys(PROVIDER_SETTINGS)
      .filter(setting => setting in given)
      .forEach(setting => refuse(setting, 'Only a provider has this.'));
  }
});

const AS_LIST = 'Give a list, with a dash before each entry.';

export const clinicFile = section({
  clinic,
  locations: z.array(location, AS_LIST).default([]),
  services: z.array(service, AS_LIST),
  staff: z.array(person, AS_LIST),
}).superRefine(({ locations, services, staff }, context) => {
  const refuse = (path: (string | number)[], message: string) =>
    context.addIssue({ code: 'custom', path, message });
  const refuseRepeats = (list: string, setting: string, values: string[]) =>
    values.forEach((value, index) => {
      if (values.indexOf(value) < index) {
        refuse([list, index, setting], 'This is listed twice.');
      }
    });

  const locationNames = locations.map(each => plain(each.name));
  refuseRepeats('locations', 'name', locationNames);
  refuseRepeats(
    'services',
    'name',
    services.map(each => each.name),
  );
  refuseRepeats(
    'staff',
    'email',
    staff.map(each => each.email),
  );

  staff.forEach((each, index) => {
    const unknown = each.locations?.find(
      place => !locationNames.includes(plain(place)),
    );
    if (unknown) {
      refuse(
        ['staff', index, 'locations'],
        `"${unknown}" is not one of this file’s locations.`,
      );
    }
  });
});

export type ClinicFile = z.output<typeof clinicFile>;
