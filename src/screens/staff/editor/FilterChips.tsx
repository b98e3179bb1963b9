import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import type { Option } from '../../../components/Tabs';

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export const FilterChips = <Value,>({
  options,
  value,
  onChange,
}: Props<Value>) => (
  <Row role="radiogroup" aria-label="Show" wrap>
    {options.map(option => (
      <Chip
        key={option.label}
        role="radio"
        title={option.label}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Row>
);
