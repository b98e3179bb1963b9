import { serviceId, SERVICES } from '../services';
import {
  preparationFor,
  SERVICE_PAGES,
  usualModeOf,
  warningSignsOf,
} from './servicePages';

const servicesIn = (category: string) =>
  serviceId.options.filter(id => SERVICES[id].category === category);

test.each(servicesIn('gynecology'))(
  '%s says that an exam can be declined',
  id => {
    expect(SERVICE_PAGES[id].exam).toMatch(/you can decline/i);
  },
);

test.each(servicesIn('gynecology'))('%s has warning signs of its own', id => {
  expect(SERVICE_PAGES[id].urgentIf).not.toEqual([]);
});

test.each(servicesIn('mental_health'))('%s gives the crisis line', id => {
  expect(SERVICE_PAGES[id].helplines).toContain('crisis');
});

test('a page with no signs of its own still warns of emergencies and crises', () => {
  expect(warningSignsOf('sleep')).toEqual(['emergency', 'crisis']);
});

test.each([
  'well-woman-exam',
  'physical-assessment',
  'sti',
  'vaginal-health',
] as const)('%s is offered in person first', id => {
  expect(usualModeOf(id)).toBe('in_person');
});

test('a UTI visit at the clinic prepares for a urine sample', () => {
  expect(preparationFor('uti', 'in_person').join()).toContain('urine sample');
});

test('a UTI visit by video does not', () => {
  expect(preparationFor('uti', 'virtual').join()).not.toContain('urine sample');
});
