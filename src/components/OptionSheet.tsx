import { RadioRow } from './Choices';
import { Column } from './Layout';
import type { RowContent } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

interface Props<Value> extends SheetProps {
  options: (RowContent & { value: Value })[];
  value?: Value;
  onChoose(value: Value): void;
}

/** Picks one of a few, and closes. */
export const OptionSheet = <Value extends string | number | null>({
  options,
  value,
  onChoose,
  children,
  ...sheet
}: Props<Value>) => (
  <Sheet {...sheet}>
    <Column role="radiogroup">
      {options.map(({ value: choice, ...content }) => (
        <RadioRow
          key={String(choice)}
          {...content}
          checked={choice === value}
          onChange={() => {
            sheet.onClose();
            onChoose(choice);
          }}
        />
      ))}
    </Column>
    {children}
  </Sheet>
);
