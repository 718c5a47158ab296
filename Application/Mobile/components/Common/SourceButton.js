import { useNavigation } from '@react-navigation/native';
import IconButton from './IconButton';

/** Opens the photo, audio or text that `item` came from. An item added by hand has no source. */
const SourceButton = ({ item: { captureId, source }, name, style }) => {
  const navigation = useNavigation();

  if (!source) return null;
  return (
    <IconButton
      icon="locate-outline"
      label={`Show me where: ${name}`}
      size={20}
      onPress={() => navigation.navigate('Source', { captureId, source })}
      style={style}
    />
  );
};

export default SourceButton;
