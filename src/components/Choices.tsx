import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { radii } from '../styles/spacing';
import { themedStyles } from '../styles/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { ListRow, type RowContent } from './ListRow';
import { Touchable } from './Touchable';

/** The mark alone. The row around it is the control. */
export const CheckMark = ({ checked }: { checked: boolean }) => {
  const styles = useStyles();
  return (
    <View style={[styles.mark, checked && styles.checked]}>
      {checked && <Icon icon={Check} size={17} color="onPrimary" />}
    </View>
  );
};

export const RadioMark = ({ checked }: { checked: boolean }) => {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles.round, checked && styles.checked]}>
      {checked && <View style={styles.dot} />}
    </View>
  );
};

const SwitchMark = ({ checked }: { checked: boolean }) => {
  const styles = useStyles();
  return (
    <View style={[styles.track, checked && styles.trackOn]}>
      <View style={styles.knob} />
    </View>
  );
};

interface Props extends RowContent {
  checked: boolean;
  disabled?: boolean;
  onChange(checked: boolean): void;
}

export const CheckboxRow = ({
  checked,
  disabled,
  onChange,
  title,
  subtitle,
}: Props) => (
  <Touchable
    role="checkbox"
    aria-checked={checked}
    disabled={disabled}
    onPress={() => onChange(!checked)}
  >
    <Row gap={12}>
      <CheckMark checked={checked} />
      <Column fill>
        <ListRow title={title} subtitle={subtitle} />
      </Column>
    </Row>
  </Touchable>
);

export const RadioRow = ({
  checked,
  disabled,
  onChange,
  ...content
}: Props) => (
  <Touchable
    role="radio"
    aria-checked={checked}
    disabled={disabled}
    onPress={() => onChange(true)}
  >
    <ListRow {...content} trailing={<RadioMark checked={checked} />} />
  </Touchable>
);

export const SwitchRow = ({
  checked,
  disabled,
  onChange,
  ...content
}: Props) => (
  <Touchable
    role="switch"
    aria-checked={checked}
    disabled={disabled}
    onPress={() => onChange(!checked)}
  >
    <ListRow {...content} trailing={<SwitchMark checked={checked} />} />
  </Touchable>
);

const useStyles = themedStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    borderRadius: radii.checkbox,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radii.full },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  dot: {
    width: 9,
    height: 9,
    borderRadius: radii.full,
    backgroundColor: colors.onPrimary,
  },
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  knob: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.onPrimary,
  },
}));
