import { Image } from 'expo-image';
import DocumentCloud from 'iconsax-react-nativejs/dist/cjs/DocumentCloud';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import ReceiptEdit from 'iconsax-react-nativejs/dist/cjs/ReceiptEdit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReceiptFile } from '../../hooks/useReceiptFile';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const ICON_SIZE = 22;

export function ReceiptThumbnail({ imagePath }: { imagePath: string | null }): ReactNode {
  const { primary, neutral } = useTheme().colors.tones;
  const styles = useStyles();
  const file = useReceiptFile(imagePath);
  return (
    <View
      aria-hidden
      style={[
        styles.thumbnail,
        file.kind === 'pdf' && styles.pdf,
        file.kind === 'missing' && styles.missing,
      ]}
    >
      {file.kind === 'photo' && (
        <Image
          source={file.source}
          recyclingKey={imagePath}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {file.kind === 'pdf' && <DocumentText size={ICON_SIZE} color={primary.foreground} />}
      {file.kind === 'none' && <ReceiptEdit size={ICON_SIZE} color={neutral.foreground} />}
      {file.kind === 'missing' && <DocumentCloud size={ICON_SIZE} color={neutral.foreground} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    width: 44,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.iconTile,
    backgroundColor: colors.input,
  },
  pdf: { borderWidth: 0, backgroundColor: colors.tones.primary.background },
  missing: { borderStyle: 'dashed', borderColor: colors.outline },
}));
