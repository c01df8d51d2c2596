import { useField } from 'formik';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/Card';
import type { RowLabelProps } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';

/** A card with one switch, bound to the Formik field `name`. */
export function SwitchField({ name, ...labelProps }: RowLabelProps & { name: string }): ReactNode {
  const [{ value }, , { setValue }] = useField<boolean>(name);
  return (
    <ListCard>
      <SwitchRow {...labelProps} isOn={value} onChange={setValue} />
    </ListCard>
  );
}
