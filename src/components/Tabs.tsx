import { ScrollView, View } from 'react-native';
import { SMALL_BOX_SCALE } from '../styles/fonts';
import { radii } from '../styles/spacing';
import { themedStyles } from '../styles/theme';
import { tabListProps } from './tabListProps';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export const Segmented = <Value extends string>({
  options,
  value,
  onChange,
  onBand,
}: Props<Value> & { onBand?: boolean }) => {
  const styles = useStyles();
  const restingInk = onBand ? 'onBand' : 'muted';

  return (
    <View
      {...tabListProps}
      style={[styles.track, onBand && styles.trackOnBand]}
    >
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, selected && styles.thumbSelected]}>
              <Text
                variant="strong"
                centered
                color={selected ? 'onThumb' : restingInk}
                maxFontSizeMultiplier={SMALL_BOX_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

/** Scrolls sideways when large text or a narrow phone needs it. */
export const UnderlineTabs = <Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>) => {
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        {...tabListProps}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map(option => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, selected && styles.tabSelected]}
            >
              <Text
                variant="strong"
                centered
                color={selected ? 'primaryInk' : 'muted'}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.neutral,
  },
  trackOnBand: { backgroundColor: colors.bandDeep },
  segment: { flex: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.control - 3,
  },
  thumbSelected: { backgroundColor: colors.thumb },
  bar: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    paddingHorizontal: 6,
    paddingTop: 3,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  tabSelected: { borderBottomColor: colors.primary },
}));
