import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { RADIUS } from '../../../theme/metrics';
import type { Tone } from '../../../theme/palettes';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';

interface ReportRowProps {
  /** The day of the month or the receipt's number. Screen readers read `label` in its place. */
  tile: { number: number; caption?: string; label: string; tone: Tone };
  title: string;
  /** Joined on one line. Empty values are left out. */
  details: (string | null | false)[];
  note?: string;
  /** Says what the user still has to do. */
  badgeLabel?: string;
  value?: string;
  valueCaption?: string;
  onPress: () => void;
}

export function ReportRow({
  tile,
  title,
  details,
  note,
  badgeLabel,
  value,
  valueCaption,
  onPress,
}: ReportRowProps): ReactNode {
  const { background } = useTheme().colors.tones[tile.tone];
  const captions = [details.filter(Boolean).join(' · '), note].filter(Boolean);
  const labelParts = [tile.label, title, value, valueCaption, badgeLabel, ...details, note];
  const tileTextProps = { tone: tile.tone, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };
  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      <Row gap={12} style={styles.row}>
        <Column gap={0} style={[styles.tile, { backgroundColor: background }]}>
          {tile.caption !== undefined && (
            <AppText variant="small" {...tileTextProps}>
              {tile.caption}
            </AppText>
          )}
          <AppText variant="label" {...tileTextProps}>
            {tile.number}
          </AppText>
        </Column>
        <Column gap={1} isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          {captions.map((caption, index) => (
            <AppText key={index} variant="caption" tone="neutral" numberOfLines={2}>
              {caption}
            </AppText>
          ))}
        </Column>
        <Column gap={2} align="flex-end" style={styles.values}>
          {value !== undefined && (
            <AppText variant="bodyStrong" isTabular>
              {value}
            </AppText>
          )}
          {valueCaption !== undefined && (
            <AppText variant="caption" tone="neutral" align="right" isTabular>
              {valueCaption}
            </AppText>
          )}
          {badgeLabel !== undefined && <Badge tone="warning" label={badgeLabel} />}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  tile: {
    minWidth: 42,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.iconTile,
  },
  values: { maxWidth: '45%' },
});
