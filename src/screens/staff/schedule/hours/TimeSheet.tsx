import { DAY_MINUTES } from '@andante/contract/time';
import { useState } from 'react';
import { Button } from '../../../../components/Button';
import { Field } from '../../../../components/fields/Field';
import { Row } from '../../../../components/Layout';
import { Sheet } from '../../../../components/Sheet';
import { type Option, Segmented } from '../../../../components/Tabs';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { radii } from '../../../../styles/spacing';
import { themedStyles } from '../../../../styles/theme';
import { formatWallClock } from '../../../../utils/dates';

const NOON = DAY_MINUTES / 2;
const HALVES = ['AM', 'PM'].map(half => ({ value: half, label: half }));
const HOURS = Array.from({ length: 12 }, (_, hour) => ({
  value: hour * 60,
  label: String(hour || 12),
}));
const QUARTERS = [0, 15, 30, 45].map(value => ({
  value,
  label: `:${String(value).padStart(2, '0')}`,
}));

interface TilesProps {
  label: string;
  options: Option<number>[];
  value: number;
  onChange(value: number): void;
}

const Tiles = ({ label, options, value, onChange }: TilesProps) => {
  const styles = useStyles();

  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.tile, isChosen && styles.chosen]}
            >
              <Text
                variant="label"
                color={isChosen ? 'onPrimary' : 'primaryInk'}
                centered
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
};

interface Props {
  title: string;
  /** Minutes after midnight. */
  value: number;
  onPick(minute: number): void;
  onClose(): void;
}

/** Picks a quarter hour on a wall clock. The phone's picker would give a moment in the phone's own zone. */
export const TimeSheet = ({ title, value, onPick, onClose }: Props) => {
  const [half, setHalf] = useState(value % DAY_MINUTES < NOON ? 'AM' : 'PM');
  const [hour, setHour] = useState((value - (value % 60)) % NOON);
  const [quarter, setQuarter] = useState(value % 60);
  const minute = (half === 'PM' ? NOON : 0) + hour + quarter;

  const pick = () => {
    onClose();
    onPick(minute);
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button title={`Use ${formatWallClock(minute)}`} onPress={pick} />
      }
    >
      <Segmented options={HALVES} value={half} onChange={setHalf} />
      <Tiles label="Hour" options={HOURS} value={hour} onChange={setHour} />
      <Tiles
        label="Minutes"
        options={QUARTERS}
        value={quarter}
        onChange={setQuarter}
      />
    </Sheet>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    borderRadius: radii.control,
    backgroundColor: colors.primarySoft,
  },
  chosen: { backgroundColor: colors.primary },
}));
