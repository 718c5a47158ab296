import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, panelStyle, spacing } from '../../constants/theme';
import { useServices } from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import IconButton from '../Common/IconButton';

const PageThumbnail = ({ path, pageNumber, disabled, onRemove, style }) => {
  const { mediaFiles } = useServices();
  return (
    <View style={[styles.page, style]}>
      <Image
        source={{ uri: mediaFiles.getUri(path) }}
        accessibilityLabel={`Photo of page ${pageNumber}`}
        contentFit="contain"
        style={styles.image}
      />
      <View style={styles.captionRow}>
        <AppText variant="label" tone="body" style={styles.caption}>
          {`Page ${pageNumber}`}
        </AppText>
        <IconButton
          icon="trash-outline"
          label={`Remove page ${pageNumber}`}
          tone="muted"
          size={20}
          disabled={disabled}
          onPress={onRemove}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { ...panelStyle, overflow: 'hidden' },
  image: { width: '100%', aspectRatio: 3 / 4, backgroundColor: colors.raised },
  captionRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  caption: { flex: 1 },
});

export default PageThumbnail;
