import { z } from 'zod';
import { ageOn, MINIMUM_AGE } from './age';
import { day, optionalPhone, optionalText, requiredText, zone } from './fields';
import { state } from './states';

export const role = z.enum(['member', 'provider', 'coordinator', 'editor']);
export type Role = z.infer<typeof role>;

export const ROLE_NAMES: Record<Role, string> = {
  member: 'Member',
  provider: 'Provider',
  coordinator: 'Care coordinator',
  editor: 'Editor',
};

export const userSchema = z.object({
  id: z.string(),
  role,
  email: z.string(),
  /** Empty until a new member has finished onboarding. */
  preferredName: z.string(),
  dateOfBirth: z.string().nullable(),
  pronouns: z.string().nullable(),
  state: z.string().nullable(),
  phone: z.string().nullable(),
  /** Of the phone that a member last used. Reminders and the member's age follow it. */
  timezone: z.string(),
  consentAt: z.string().nullable(),
  termsVersion: z.string().nullable(),
  hasPassword: z.boolean(),
  passwordRequired: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const needsOnboarding = (user: {
  role: Role;
  consentAt: Date | string | null;
}): boolean => user.role === 'member' && user.consentAt === null;

export const profileInput = z.object({
  preferredName: requiredText(60, 'Tell us what to call you.').overwrite(name =>
    name.replace(/\s+/g, ' '),
  ),
  dateOfBirth: day,
  pronouns: optionalText(40),
  state,
  phone: optionalPhone,
  zone,
});
export type ProfileInput = z.output<typeof profileInput>;

export const onboardingInput = profileInput.extend({
  agreesToTelehealth: z.literal(
    true,
    'Agree to care by telehealth to continue.',
  ),
  acceptsPrivacyTerms: z.literal(true, 'Accept the privacy terms to continue.'),
});
export type OnboardingInput = z.output<typeof onboardingInput>;

/** Why this birth date can't be used on the member's local date, if it can't. */
export const birthDateProblem = (
  dateOfBirth: string,
  today: string,
): string | null => {
  if (dateOfBirth > today) {
    return 'This date is in the future. Check the year.';
  }
  if (ageOn(dateOfBirth, today) < MINIMUM_AGE) {
    return `You need to be at least ${MINIMUM_AGE} to use Andante.`;
  }
  return null;
};

export const birthDateOn = (today: string) =>
  day.superRefine((dateOfBirth, context) => {
    const problem = birthDateProblem(dateOfBirth, today);
    if (problem) {
      context.addIssue(problem);
    }
  });
