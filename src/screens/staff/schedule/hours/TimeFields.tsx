import { SLOT_GRID_MINUTES } from '@andante/contract/booking';
import { MINUTES_IN_DAY } from '@andante/contract/schedule';
import { useMemo } from 'react';
import { useFormField } from '../../../../components/fields/FormFields';
import { SelectField } from '../../../../components/fields/SelectField';
import { Column, Row } from '../../../../components/Layout';
import { Text } from '../../../../components/Text';
import { useNow } from '../../../../shared/hooks/useNow';
import { formatWallClock, zoneName } from '../../../../utils/dates';

const DAWN = 7 * 60;

const timesBetween = (first: number, last: number) =>
  Array.from({ length: (last - first) / SLOT_GRID_MINUTES + 1 }, (_, step) => {
    const minute = first + step * SLOT_GRID_MINUTES;
    return { value: String(minute), label: formatWallClock(minute) };
  });

// The small hours come last, to spare scrolling past them.
const STARTS = [
  ...timesBetween(DAWN, MINUTES_IN_DAY - SLOT_GRID_MINUTES),
  ...timesBetween(0, DAWN - SLOT_GRID_MINUTES),
];

/** The form's `startMinute` and `endMinute`. A start that passes the end takes the end along. */
export const TimeFields = ({ zone }: { zone: string }) => {
  const now = useNow(60);
  const start = useFormField<number>('startMinute');
  const end = useFormField<number>('endMinute');
  const ends = useMemo(() => timesBetween(start.value + SLOT_GRID_MINUTES, MINUTES_IN_DAY), [start.value]);

  const moveStart = (minute: number) => {
    if (minute >= end.value) {
      end.onChange(Math.min(MINUTES_IN_DAY, minute + end.value - start.value));
    }
    start.onChange(minute);
  };

  return (
    <Column gap={6}>
      <Row gap={12} align="flex-start">
        <Column fill>
          <SelectField
            label="From"
            options={STARTS}
            value={String(start.value)}
            error={start.error}
            onChange={minute => moveStart(Number(minute))}
          />
        </Column>
        <Column fill>
          <SelectField
            label="Until"
            options={ends}
            value={String(end.value)}
            error={end.error}
            onChange={minute => end.onChange(Number(minute))}
          />
        </Column>
      </Row>
      <Text variant="caption" color="muted">
        {zoneName(now, zone)}
      </Text>
    </Column>
  );
};
