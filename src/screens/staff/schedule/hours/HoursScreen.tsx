import type { Location } from '@andante/contract/catalog';
import { hoursInput, type Shift } from '@andante/contract/schedule';
import { weekdayOf } from '@andante/contract/time';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Form } from 'react-final-form';
import { Button } from '../../../../components/Button';
import {
  FormError,
  FormLeaveGuard,
} from '../../../../components/fields/FormFields';
import { Header } from '../../../../components/Header';
import { Screen } from '../../../../components/Screen';
import { useSaveHours } from '../../../../network/schedule';
import { formHandlers } from '../../../../utils/forms';
import { describeDays } from '../week/describe';
import { AffectedSheet, useCarefulSave } from './AffectedVisits';
import { HoursFields } from './HoursFields';
import { RemoveHoursSheet } from './RemoveHoursSheet';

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
  const navigation = useNavigation();
  const [initialValues] = useState(startingValues(route.params));
  const [removal, setRemoval] = useState<'asking' | 'done' | null>(null);
  const { save, affected, dismiss } = useCarefulSave(
    useSaveHours(shift?.id).mutateAsync,
  );

  // Leaves a render later, once the guard against unsaved changes is gone.
  useEffect(() => {
    if (removal === 'done') {
      navigation.goBack();
    }
  }, [removal, navigation]);

  return (
    <Form initialValues={initialValues} {...formHandlers(hoursInput, save)}>
      {({ handleSubmit, submitting }) => (
        <Screen
          header={
            <Header
              title={shift ? 'Change hours' : 'Add hours'}
              subtitle={shift && describeDays(shift)}
              closes
            />
          }
          footer={
            <>
              <FormError />
              <Button
                title="Save hours"
                busy={submitting}
                onPress={handleSubmit}
              />
            </>
          }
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
          <AffectedSheet
            visits={affected}
            onConfirm={handleSubmit}
            onClose={dismiss}
          />
          {removal !== 'done' && <FormLeaveGuard />}
        </Screen>
      )}
    </Form>
  );
};
