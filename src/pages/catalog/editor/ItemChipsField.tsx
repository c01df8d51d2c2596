import { useField } from 'formik';
import type { ReactNode } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { Section } from '../../../components/Section';

interface ItemChipsFieldProps {
  /** The Formik field that holds the chosen item's id, or `null`. */
  name: string;
  label: string;
  noneLabel: string;
  items: { id: string; name: string; archived: boolean }[];
  /** Further chips after the items. */
  children?: ReactNode;
}

/** Chooses one of `items`. An archived item is offered only when the field started with it. */
export function ItemChipsField({
  name,
  label,
  noneLabel,
  items,
  children,
}: ItemChipsFieldProps): ReactNode {
  const [{ value }, { initialValue }, { setValue }] = useField<string | null>(name);
  const options = items.filter(({ id, archived }) => !archived || id === initialValue);

  return (
    <Section title={label}>
      <ChipGroup label={label}>
        <Chip label={noneLabel} isSelected={value === null} onPress={() => setValue(null)} />
        {options.map((item) => (
          <Chip
            key={item.id}
            label={item.name}
            isSelected={item.id === value}
            onPress={() => setValue(item.id)}
          />
        ))}
        {children}
      </ChipGroup>
    </Section>
  );
}
