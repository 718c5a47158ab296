import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, panelStyle, radii, spacing } from '../../constants/theme';
import { formatCount } from '../../tools/format/text';
import { useServices } from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';

const PhotosButton = ({ captureId, imagePaths }) => {
  const navigation = useNavigation();
  const { mediaFiles } = useServices();

  return (
    <Touchable
      aria-label={`View ${formatCount(imagePaths.length, 'photo')}`}
      onPress={() => navigation.navigate('Photos', { captureId })}
      style={styles.button}
    >
      <Image
        source={{ uri: mediaFiles.getUri(imagePaths[0]) }}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.corner}>
        <Icon
          name={imagePaths.length > 1 ? 'images-outline' : 'expand-outline'}
          size={13}
          tone="title"
        />
        {imagePaths.length > 1 && (
          <AppText variant="label" tone="title" allowFontScaling={false}>
            {imagePaths.length}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { ...panelStyle, width: 60, height: 60, overflow: 'hidden' },
  corner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: 21,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.raised,
    borderTopLeftRadius: radii.card,
  },
});

export default PhotosButton;
