import type { Location } from './catalog';
import { STATE_NAMES } from './states';

/** The locations to suggest first: those in the member's state, else in their time zone, else all. */
export const nearbyLocations = (
  locations: Location[],
  member: { state: string; zone: string },
): Location[] => {
  const endsInState = new RegExp(
    `\\b(${member.state}|${STATE_NAMES[member.state]})[\\s\\d,-]*$`,
    'i',
  );
  const inState = locations.filter(location =>
    endsInState.test(location.addressText),
  );
  const inZone = locations.filter(
    location => location.timezone === member.zone,
  );

  return [inState, inZone].find(found => found.length > 0) ?? locations;
};
