import { useNavigation } from '@react-navigation/native';
import Button from './Button';
import IconButton from './IconButton';

/** Opens the photo, audio or text that `item` came from. An item added by hand has no source. */
const SourceButton = ({ item: { captureId, source }, name, hasCaption = false, style }) => {
  const navigation = useNavigation();
  if (!source) return null;

  const label = `Show me where: ${name}`;
  const commonProps = {
    icon: 'locate-outline',
    onPress: () => navigation.navigate('Source', { captureId, source }),
    style,
  };
  return hasCaption ? (
    <Button label="Show me" accessibilityLabel={label} variant="plain" compact {...commonProps} />
  ) : (
    <IconButton label={label} size={20} {...commonProps} />
  );
};

export default SourceButton;
