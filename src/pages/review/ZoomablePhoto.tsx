import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, SnapbackZoom } from 'react-native-zoom-toolkit';
import { useLocalization } from '../../hooks/useLocalization';

interface ZoomablePhotoProps {
  source: string;
  /** Ends the zoom when the fingers lift, so that one finger still scrolls the parent. */
  snapsBack?: boolean;
  onTap?: () => void;
}

const MAX_SCALE = 4;

/** Fits the whole photo into its parent, and zooms on a pinch. */
export function ZoomablePhoto({ source, snapsBack, onTap }: ZoomablePhotoProps): ReactNode {
  const { t } = useLocalization();
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  // ResumableZoom limits panning to the bounds of its child, which must match the photo's.
  const size = aspectRatio && !snapsBack ? fitContainer(aspectRatio, containerSize) : containerSize;

  const photo = (
    <Image
      accessible
      accessibilityLabel={t('receipts.file.photo')}
      source={source}
      contentFit="contain"
      allowDownscaling={false}
      cachePolicy="none"
      onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
      style={size}
    />
  );
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container]}
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({ width: layout.width, height: layout.height })
      }
    >
      {snapsBack ? (
        <SnapbackZoom minScale={1} maxScale={MAX_SCALE} onTap={onTap}>
          {photo}
        </SnapbackZoom>
      ) : (
        <ResumableZoom key={source} maxScale={MAX_SCALE} extendGestures>
          {photo}
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
