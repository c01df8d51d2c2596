import { useField } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ColorDot } from '../../../components/ColorDot';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { CATEGORY_COLORS } from '../../../domain/catalog/Category';
import { useLocalization } from '../../../hooks/useLocalization';
import { RADIUS } from '../../../theme/metrics';

/** The category colours, bound to the Formik field `name`. */
export function ColorField({ name }: { name: string }): ReactNode {
  const { t } = useLocalization();
  const [{ value }, , { setValue }] = useField<string>(name);
  const label = t('catalog.category.color');

  return (
    <Section title={label}>
      <Card role="radiogroup" aria-label={label} style={styles.grid}>
        {CATEGORY_COLORS.map((color, index) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t('catalog.category.colorOption', { number: index + 1 })}
            aria-checked={color === value}
            onPress={() => setValue(color)}
            style={styles.cell}
          >
            <View style={[styles.ring, color === value && { borderColor: color }]}>
              <ColorDot color={color} size={32} />
            </View>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 10 },
  cell: { width: '16.6%', alignItems: 'center', paddingVertical: 5 },
  ring: { padding: 3, borderWidth: 3, borderColor: 'transparent', borderRadius: RADIUS.round },
});
