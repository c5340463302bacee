import { toggleItem } from '../../utils/lists';
import Chip from '../Chip';
import Row from '../Row';
import FieldGroup, { type FieldGroupProps } from './FieldGroup';

interface ChipFieldProps<Option, Value> extends FieldGroupProps {
  options: readonly Option[];
  formatOption: (option: Option) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** Selects one of options. */
export default function ChipField<Option extends string | number>({
  options,
  formatOption,
  value,
  onChange,
  ...groupProps
}: ChipFieldProps<Option, Option>) {
  return (
    <FieldGroup {...groupProps}>
      <Row role="radiogroup" aria-label={groupProps.label} wraps>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={formatOption(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </FieldGroup>
  );
}

/** Selects any number of options. */
export function MultiChipField<Option extends string | number>({
  options,
  formatOption,
  value,
  onChange,
  ...groupProps
}: ChipFieldProps<Option, Option[]>) {
  return (
    <FieldGroup {...groupProps}>
      <Row wraps>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={formatOption(option)}
            isSelected={value.includes(option)}
            onPress={() => onChange(toggleItem(value, option))}
          />
        ))}
      </Row>
    </FieldGroup>
  );
}
