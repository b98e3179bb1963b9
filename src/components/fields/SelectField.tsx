import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useRef, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCloseWhenInterrupted } from '../../shared/hooks/useCloseWhenInterrupted';
import { useIsCovered } from '../../shared/hooks/useIsCovered';
import { fonts, MAX_TEXT_SCALE } from '../../styles/fonts';
import { radii } from '../../styles/spacing';
import { themedStyles, useTheme } from '../../styles/theme';
import { Icon } from '../Icon';
import type { Option } from '../Tabs';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { SearchField } from './SearchField';

export interface SelectFieldProps extends FieldProps {
  options: Option<string>[];
  value: string | null;
  onChange(value: string): void;
  searchable?: boolean;
}

const MAX_LIST_HEIGHT = 280;

/** The dropdown's own search box sits in a touchable that hides it from VoiceOver. */
const ListSearch = ({ onSearch }: { onSearch(text: string): void }) => {
  const [text, setText] = useState('');

  return (
    <View style={useStyles().search}>
      <SearchField
        label="Search"
        value={text}
        onChangeText={typed => {
          setText(typed);
          onSearch(typed);
        }}
      />
    </View>
  );
};

const renderSearch = (onSearch: (text: string) => void) => (
  <ListSearch onSearch={onSearch} />
);
const renderChevron = () => <Icon icon={ChevronDown} />;

export const SelectField = ({
  options,
  value,
  onChange,
  searchable,
  ...field
}: SelectFieldProps) => {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const dropdown = useRef<IDropdownRef>(null);
  useCloseWhenInterrupted(() => dropdown.current?.close());
  // The dropdown writes into the items that it is given.
  const items = useMemo(
    () => options.map(option => ({ ...option })),
    [options],
  );

  return (
    <Field {...field}>
      <Dropdown
        // Its open list is a Modal, which a new key closes.
        key={isCovered ? 'covered' : 'shown'}
        ref={dropdown}
        accessibilityLabel={field.label}
        data={items}
        labelField="label"
        valueField="value"
        value={value}
        onChange={option => onChange(option.value)}
        placeholder="Choose"
        mode={searchable ? 'modal' : 'default'}
        backgroundColor={searchable ? colors.scrim : undefined}
        search={searchable}
        renderInputSearch={renderSearch}
        autoScroll={false}
        inverted={false}
        maxHeight={MAX_LIST_HEIGHT}
        fontFamily={fonts.regular}
        activeColor={colors.primarySoft}
        renderRightIcon={renderChevron}
        selectedTextProps={{
          numberOfLines: 1,
          maxFontSizeMultiplier: MAX_TEXT_SCALE,
        }}
        style={[
          fieldStyles.box,
          styles.box,
          field.error ? fieldStyles.invalid : null,
        ]}
        containerStyle={[
          styles.list,
          searchable && [styles.atTop, { marginTop: insets.top }],
        ]}
        placeholderStyle={[styles.value, styles.placeholder]}
        selectedTextStyle={[styles.value, styles.text]}
        itemTextStyle={styles.text}
      />
    </Field>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
  },
  list: {
    // The dropdown adds Android's status bar to a position that, edge to edge, already counts it.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // Under its field, a list that is being searched would be behind the keyboard.
  atTop: { maxHeight: MAX_LIST_HEIGHT, marginBottom: 'auto' },
  // Only the text takes taps, so it fills the box.
  value: { paddingVertical: 14 },
  placeholder: { color: colors.muted },
  text: { color: colors.ink },
  search: { padding: 6 },
}));
