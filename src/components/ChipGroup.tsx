import { Chip } from './Chip';
import { Row } from './Layout';
import type { Option } from './Tabs';

interface Props<Value> {
  /** For screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice among a few, as chips that wrap. */
export const ChipGroup = <Value,>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => (
  <Row wrap role="radiogroup" aria-label={label}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        title={option.label}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Row>
);
