import { z } from 'zod';
import { category, mode, serviceId } from './services';

export const serviceSchema = z.object({
  id: serviceId,
  category,
  name: z.string(),
  durationMin: z.number(),
  priceCents: z.number(),
  minAge: z.number(),
  modes: z.array(mode),
});
export type Service = z.infer<typeof serviceSchema>;

export const locationSchema = z.object({
  id: z.string(),
  name: z.string(),
  addressText: z.string(),
  timezone: z.string(),
});
export type Location = z.infer<typeof locationSchema>;

export const providerSchema = z.object({
  id: z.string(),
  /** "Dr. Amara Okafor" */
  name: z.string(),
  /** "Dr. Okafor" */
  shortName: z.string(),
  pronouns: z.string().nullable(),
  title: z.string(),
  bio: z.string(),
  prescribes: z.boolean(),
  serviceIds: z.array(serviceId),
  locationIds: z.array(z.string()),
  licensedStates: z.array(z.string()),
});
export type Provider = z.infer<typeof providerSchema>;

/** Wall-clock hours on one weekday (Monday is 1), in minutes after midnight. */
const openHours = z.object({
  weekday: z.number(),
  startMinute: z.number(),
  endMinute: z.number(),
});
export type OpenHours = z.infer<typeof openHours>;

const clinicSchema = z.object({
  name: z.string(),
  phone: z.string(),
  timezone: z.string(),
  chatHours: z.array(openHours),
});
export type Clinic = z.infer<typeof clinicSchema>;

/** Whether members pay by card, or the clinic bills them. */
export const billing = z.enum(['card', 'clinic']);
export type Billing = z.infer<typeof billing>;

/** Everything about the clinic that rarely changes, in one request. */
export const catalogSchema = z.object({
  clinic: clinicSchema,
  billing,
  services: z.array(serviceSchema),
  locations: z.array(locationSchema),
  providers: z.array(providerSchema),
});
export type Catalog = z.infer<typeof catalogSchema>;
