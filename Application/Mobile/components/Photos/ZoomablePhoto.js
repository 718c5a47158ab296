import { Image } from 'expo-image';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { colors } from '../../constants/theme';
import { useServices } from '../../tools/ServicesContext';
import ErrorState from '../Common/ErrorState';
import { getFocusTransform } from './getFocusTransform';

// The whole page shows first, so that the zoom tells the user where on it the box is.
const ZOOM_DELAY_MS = 400;
const MAX_SCALE = 4;
const MARKER_MARGIN = 4;

const getMarkerFrame = (boundingBox, photoSize) => ({
  left: boundingBox.x * photoSize.width - MARKER_MARGIN,
  top: boundingBox.y * photoSize.height - MARKER_MARGIN,
  width: boundingBox.width * photoSize.width + 2 * MARKER_MARGIN,
  height: boundingBox.height * photoSize.height + 2 * MARKER_MARGIN,
});

/** `boundingBox`, in fractions of the photo, is marked and zoomed into view. */
const ZoomablePhoto = ({ imagePath, label, boundingBox, onSwipe }) => {
  const { mediaFiles } = useServices();
  const zoomRef = useRef(null);
  const [viewportSize, setViewportSize] = useState(null);
  const [aspectRatio, setAspectRatio] = useState(null);
  const [hasError, setHasError] = useState(false);
  const photoSize = useMemo(
    () => viewportSize && aspectRatio && fitContainer(aspectRatio, viewportSize),
    [viewportSize, aspectRatio],
  );

  useEffect(() => {
    if (!boundingBox || !photoSize) return undefined;
    const transform = getFocusTransform(boundingBox, photoSize, viewportSize);
    const timer = setTimeout(() => zoomRef.current?.setTransformState(transform), ZOOM_DELAY_MS);
    return () => clearTimeout(timer);
  }, [boundingBox, photoSize, viewportSize]);

  if (hasError) {
    return <ErrorState title="This photo cannot be shown" hint="Its file is missing or damaged." />;
  }
  return (
    <View
      testID="photoViewport"
      onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
      style={styles.viewport}
    >
      <ResumableZoom ref={zoomRef} extendGestures maxScale={MAX_SCALE} onSwipe={onSwipe}>
        <View
          accessible
          role="img"
          aria-label={label}
          style={photoSize ?? { width: viewportSize?.width, height: viewportSize?.height }}
        >
          <Image
            source={{ uri: mediaFiles.getUri(imagePath) }}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setHasError(true)}
            style={StyleSheet.absoluteFill}
          />
          {boundingBox && photoSize && (
            <View
              aria-label="Marked area"
              style={[styles.marker, getMarkerFrame(boundingBox, photoSize)]}
            />
          )}
        </View>
      </ResumableZoom>
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    backgroundColor: colors.warningTint,
    borderColor: colors.warning,
    borderWidth: 2,
    borderRadius: MARKER_MARGIN,
  },
});

export default ZoomablePhoto;
