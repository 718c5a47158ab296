import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import IconButton from '../Common/IconButton';
import Screen from '../Common/Screen';
import ZoomablePhoto from './ZoomablePhoto';

const STEP_BY_SWIPE_DIRECTION = { left: 1, right: -1, up: 0, down: 0 };

const PhotoPager = ({ imagePaths }) => {
  const [photoIndex, setPhotoIndex] = useState(0);
  const lastIndex = imagePaths.length - 1;
  const label = `Photo ${photoIndex + 1} of ${imagePaths.length}`;

  const moveBy = (step) => setPhotoIndex(Math.max(0, Math.min(lastIndex, photoIndex + step)));

  const footer = lastIndex > 0 && (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back-outline"
        label="Previous photo"
        disabled={photoIndex === 0}
        onPress={() => moveBy(-1)}
      />
      <AppText aria-live="polite" centered style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="chevron-forward-outline"
        label="Next photo"
        disabled={photoIndex === lastIndex}
        onPress={() => moveBy(1)}
      />
    </View>
  );

  return (
    <Screen scrollable={false} footer={footer}>
      <ZoomablePhoto
        key={photoIndex}
        imagePath={imagePaths[photoIndex]}
        label={label}
        onSwipe={(direction) => moveBy(STEP_BY_SWIPE_DIRECTION[direction])}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  label: { flexShrink: 1 },
});

export default PhotoPager;
