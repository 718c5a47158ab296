import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, panelStyle, radii, spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';

// An overlay and not a Modal: iOS drops a share sheet that opens while a Modal is closing.
const PopoverMenu = ({ items, onClose }) => {
  const insets = useSafeAreaInsets();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  const handleSelect = (item) => {
    onClose();
    item.onPress();
  };

  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      style={[styles.overlay, { paddingRight: insets.right, paddingBottom: insets.bottom }]}
    >
      <Pressable role="button" aria-label="Close menu" onPress={onClose} style={styles.backdrop} />
      <ScrollView role="menu" alwaysBounceVertical={false} style={styles.menu}>
        {items.map((item) => (
          <Touchable
            key={item.label}
            role="menuitem"
            onPress={() => handleSelect(item)}
            style={styles.item}
          >
            <Icon name={item.icon} tone={item.tone} />
            <AppText tone={item.tone ?? 'title'} style={styles.label}>
              {item.label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  menu: {
    ...panelStyle,
    flexGrow: 0,
    minWidth: 230,
    maxWidth: '92%',
    margin: spacing.sm,
    backgroundColor: colors.raised,
    borderRadius: radii.sheet,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flexShrink: 1 },
});

export default PopoverMenu;
