import type { Location } from '@andante/contract/catalog';
import { hoursInput, type Shift } from '@andante/contract/schedule';
import { weekdayOf } from '@andante/contract/time';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { FormScreen } from '../../../../components/fields/FormScreen';
import { useSaveHours } from '../../../../network/schedule';
import { formHandlers } from '../../../../utils/forms';
import { describeDays } from '../week/describe';
import { AffectedSheet } from './AffectedVisits';
import { HoursFields } from './HoursFields';
import { RemoveHoursSheet } from './RemoveHoursSheet';
import { useCarefulSave } from './useCarefulSave';

export type HoursParams = {
  zone: string;
  locations: Location[];
  /** Where new hours start out. */
  day: string;
  /** The hours to change. Left out, new ones are added. */
  shift?: Shift;
};

const MORNING = {
  repeats: true,
  startMinute: 9 * 60,
  endMinute: 12 * 60,
  locationId: null,
};

const startingValues = ({ shift, day }: HoursParams) => {
  const hours = shift ?? { ...MORNING, day };
  return { ...hours, weekdays: [weekdayOf(hours.day)] };
};

export const HoursScreen = ({ route }: StaticScreenProps<HoursParams>) => {
  const { shift, zone, locations } = route.params;
  const [initialValues] = useState(startingValues(route.params));
  const [removal, setRemoval] = useState<'asking' | 'done' | null>(null);
  const { save, affected, dismiss } = useCarefulSave(
    useSaveHours(shift?.id).mutateAsync,
  );

  return (
    <FormScreen
      title={shift ? 'Change hours' : 'Add hours'}
      subtitle={shift && describeDays(shift)}
      saveTitle="Save hours"
      leavesNow={removal === 'done'}
      initialValues={initialValues}
      {...formHandlers(hoursInput, save)}
    >
      <HoursFields zone={zone} locations={locations} isNew={!shift} />
      {shift && (
        <Button
          title="Remove these hours"
          variant="danger"
          onPress={() => setRemoval('asking')}
        />
      )}
      {shift && removal === 'asking' && (
        <RemoveHoursSheet
          shift={shift}
          onRemoved={() => setRemoval('done')}
          onClose={() => setRemoval(null)}
        />
      )}
      <AffectedSheet visits={affected} onClose={dismiss} />
    </FormScreen>
  );
};
