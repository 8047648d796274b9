import { Column } from './Flex';
import type { ChoiceProps } from './SegmentedControl';
import { SelectableRow } from './SelectableRow';

export function ChoiceCards<Option extends string | number>(props: ChoiceProps<Option>) {
  const { label, options, optionLabels, optionSubtitles, value, onChange } = props;
  return (
    <Column role="radiogroup" aria-label={label} gap="xs">
      {options.map((option) => (
        <SelectableRow
          key={option}
          role="radio"
          title={optionLabels[option]}
          subtitle={optionSubtitles?.[option]}
          isChecked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Column>
  );
}
