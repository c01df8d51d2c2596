import type { ReactNode } from 'react';
import type { NamedTemplate } from '../../domain/day/DayTemplate';
import { useCatalog } from '../../hooks/useCatalog';
import { useLocalization } from '../../hooks/useLocalization';
import { describeTemplate } from '../../i18n/describeTemplate';
import { RadioRow } from '../RadioRow';
import { TEMPLATE_ICONS } from './dayAppearance';

interface TemplateRadioRowProps {
  template: NamedTemplate;
  isSelected: boolean;
  onPress: () => void;
}

export function TemplateRadioRow({ template, ...radioProps }: TemplateRadioRowProps): ReactNode {
  const subtitle = describeTemplate(template, useCatalog(), useLocalization());
  return (
    <RadioRow
      icon={TEMPLATE_ICONS[template.kind]}
      title={template.name}
      subtitle={subtitle}
      {...radioProps}
    />
  );
}
