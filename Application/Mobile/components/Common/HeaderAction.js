import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import IconButton from './IconButton';

/** Shows an icon button at the right of the native header while it is mounted. */
const HeaderAction = ({ icon, label, onPress }) => {
  const navigation = useNavigation();
  const handlePress = useLatestCallback(onPress);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <IconButton icon={icon} label={label} onPress={handlePress} />,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, icon, label, handlePress]);

  return null;
};

export default HeaderAction;
