import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { SHEET_GUTTER } from '../styles/spacing';
import { AnnouncedText } from './AnnouncedText';
import { RadioRow } from './Choices';
import { SearchField } from './fields/SearchField';
import { Column } from './Layout';
import type { RowContent } from './ListRow';
import { SheetFrame, type SheetProps } from './Sheet';
import { Text } from './Text';

const MOST_WITHOUT_SEARCH = 10;

/** Lets "jose" find José. */
const simplify = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

const matches = ({ title, subtitle }: RowContent, search: string) => {
  const text = simplify(`${title} ${subtitle ?? ''}`);
  return simplify(search)
    .split(' ')
    .every(word => text.includes(word));
};

interface Props<Value> extends SheetProps {
  options: (RowContent & { value: Value })[];
  value?: Value;
  /** For a choice that a button in the footer confirms. */
  staysOpen?: boolean;
  onChoose(value: Value): void;
}

/** Picks one option, and closes. A long list can be searched. */
export const OptionSheet = <Value extends string | number | null>({
  options,
  value,
  staysOpen,
  onChoose,
  subtitle,
  children,
  ...sheet
}: Props<Value>) => {
  const { height } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const isLong = options.length > MOST_WITHOUT_SEARCH;

  return (
    <SheetFrame {...sheet}>
      <FlatList
        role="radiogroup"
        data={options.filter(option => matches(option, search))}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        // At full height, the search box stays put as the list gets shorter.
        style={[styles.list, isLong && { height }]}
        contentContainerStyle={styles.page}
        ListHeaderComponent={
          <Column style={styles.top}>
            {subtitle ? <Text color="muted">{subtitle}</Text> : null}
            {isLong && (
              <Column style={styles.search}>
                <SearchField
                  label="Search"
                  value={search}
                  onChangeText={setSearch}
                />
              </Column>
            )}
          </Column>
        }
        renderItem={({ item: { value: choice, ...content } }) => (
          <RadioRow
            {...content}
            checked={choice === value}
            onChange={() => {
              if (!staysOpen) {
                sheet.onClose();
              }
              onChoose(choice);
            }}
          />
        )}
        ListEmptyComponent={
          search ? (
            <AnnouncedText color="muted">
              Nothing matches. Try fewer letters.
            </AnnouncedText>
          ) : null
        }
        ListFooterComponent={<Column gap={12}>{children}</Column>}
      />
    </SheetFrame>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  page: { paddingHorizontal: SHEET_GUTTER, paddingBottom: 12 },
  top: { paddingBottom: 8 },
  search: { paddingTop: 12 },
});
