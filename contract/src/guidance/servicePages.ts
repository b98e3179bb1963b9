import {
  type Category,
  type Mode,
  type ServiceId,
  SERVICES,
} from '../services';
import { GYNECOLOGY_PAGES } from './pages/gynecology';
import { HEALTHY_LIVING_PAGES } from './pages/healthyLiving';
import { INFECTION_PAGES } from './pages/infections';
import { MENTAL_HEALTH_PAGES } from './pages/mentalHealth';
import type { ServicePage } from './pages/page';
import type { UrgentNeedId } from './urgentNeeds';

export const SERVICE_PAGES: Record<ServiceId, ServicePage> = {
  ...GYNECOLOGY_PAGES,
  ...INFECTION_PAGES,
  ...MENTAL_HEALTH_PAGES,
  ...HEALTHY_LIVING_PAGES,
};

const ALWAYS_URGENT: UrgentNeedId[] = ['emergency', 'crisis'];

const ALWAYS_PREPARE: Record<Category, string> = {
  gynecology:
    'Note your medicines, allergies and when your last period began, if you have periods.',
  mental_health: 'Note any medicines that you take.',
  healthy_living: 'Note your medicines and allergies.',
};

const PREPARE_FOR_VIDEO =
  'Find a private spot with a good connection. Headphones help.';

/** For a service that this clinic has switched off. */
export const NOT_OFFERED_ADVICE =
  'A coordinator can help find this care somewhere else.';

export const warningSignsOf = (id: ServiceId): UrgentNeedId[] => [
  ...SERVICE_PAGES[id].urgentIf,
  ...ALWAYS_URGENT,
];

/** Before a mode is chosen, this is the fuller list that a clinic visit needs. */
export const preparationFor = (
  id: ServiceId,
  mode: Mode = 'in_person',
): string[] => {
  const { prepare, prepareInPerson = [] } = SERVICE_PAGES[id];
  const forMode = mode === 'virtual' ? [PREPARE_FOR_VIDEO] : prepareInPerson;

  return [...prepare, ALWAYS_PREPARE[SERVICES[id].category], ...forMode];
};

/** The mode that is offered first. */
export const usualModeOf = (id: ServiceId): Mode =>
  SERVICE_PAGES[id].bestInPerson ? 'in_person' : SERVICES[id].modes[0];
