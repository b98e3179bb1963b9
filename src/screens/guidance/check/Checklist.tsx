import {
  URGENT_NEEDS,
  type UrgentNeedId,
} from '@andante/contract/guidance/urgentNeeds';
import { ListCard } from '../../../components/Card';
import { CheckboxRow } from '../../../components/Choices';
import type { RowContent } from '../../../components/ListRow';

interface Props<Item> {
  items: Item[];
  checked: Item[];
  onChange(checked: Item[]): void;
}

export const Checklist = <Item extends string>({
  items,
  checked,
  onChange,
  describe = title => ({ title }),
}: Props<Item> & { describe?(item: Item): RowContent }) => (
  <ListCard>
    {items.map(item => (
      <CheckboxRow
        key={item}
        {...describe(item)}
        checked={checked.includes(item)}
        onChange={isChecked =>
          onChange(
            isChecked
              ? [...checked, item]
              : checked.filter(other => other !== item),
          )
        }
      />
    ))}
  </ListCard>
);

export const SignChecklist = (props: Props<UrgentNeedId>) => (
  <Checklist
    {...props}
    describe={id => ({
      title: URGENT_NEEDS[id].sign,
      subtitle: URGENT_NEEDS[id].detail,
    })}
  />
);
