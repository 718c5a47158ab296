import { MAX_IMAGE_COUNT } from '@pocketcue/contract/limits.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import PageThumbnail from './CapturePages/PageThumbnail';
import { useDraftPages } from './CapturePages/useDraftPages';
import AppText from './Common/AppText';
import Button from './Common/Button';
import EmptyState from './Common/EmptyState';
import Screen from './Common/Screen';
import WrapRow from './Common/WrapRow';

/** Collects several photographed pages into one capture. */
const CapturePages = ({ route }) => {
  const { imagePaths, isBusy, takePhoto, pickPhotos, removePage, submitPages } = useDraftPages(
    route.params,
  );
  const pageCount = imagePaths.length;
  const addButtonProps = { disabled: isBusy || pageCount >= MAX_IMAGE_COUNT, style: styles.button };

  const footer = (
    <>
      <WrapRow>
        <Button {...addButtonProps} label="Add page" icon="camera-outline" onPress={takePhoto} />
        <Button {...addButtonProps} label="Photos" icon="images-outline" onPress={pickPhotos} />
      </WrapRow>
      <Button
        label="Create card"
        variant="primary"
        busy={isBusy}
        disabled={pageCount === 0}
        onPress={submitPages}
      />
    </>
  );

  if (pageCount === 0) {
    return (
      <Screen footer={footer}>
        <EmptyState icon="camera-outline" title="No pages yet" hint="Add a page to make a card." />
      </Screen>
    );
  }

  return (
    <Screen footer={footer}>
      <AppText variant="detail" tone="muted">
        {`${pageCount} of ${MAX_IMAGE_COUNT} pages. Check that the text is sharp.`}
      </AppText>
      <View style={styles.grid}>
        {imagePaths.map((path, index) => (
          <PageThumbnail
            key={path}
            path={path}
            pageNumber={index + 1}
            disabled={isBusy}
            onRemove={() => removePage(path)}
            style={pageCount === 1 ? styles.fullWidth : styles.halfWidth}
          />
        ))}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  fullWidth: { width: '100%' },
  halfWidth: { width: '48.5%' },
  button: { flexGrow: 1 },
});

export default CapturePages;
