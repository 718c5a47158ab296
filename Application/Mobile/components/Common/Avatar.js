import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import Icon from './Icon';

const ICON_SIZE_RATIO = 0.48;

const Avatar = ({ icon, imageUri, size = sizes.avatar, tone = 'action' }) => (
  <View style={[styles.circle, { width: size, height: size }]}>
    {imageUri ? (
      <Image source={{ uri: imageUri }} style={StyleSheet.absoluteFill} contentFit="cover" />
    ) : (
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} tone={tone} />
    )}
  </View>
);

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});

export default Avatar;
