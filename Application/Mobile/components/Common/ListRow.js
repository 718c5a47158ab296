import { StyleSheet, View } from 'react-native';
import { panelStyle, spacing } from '../../constants/theme';
import AppText from './AppText';
import Avatar from './Avatar';
import Icon from './Icon';
import Touchable from './Touchable';

const ListRow = ({ icon, imageUri, leading, title, subtitle, children, onPress }) => (
  <Touchable onPress={onPress} style={styles.row}>
    {leading ?? <Avatar icon={icon} imageUri={imageUri} />}
    <View style={styles.content}>
      <AppText variant="strong" numberOfLines={2}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
      {children}
    </View>
    <Icon name="chevron-forward-outline" size={18} tone="muted" />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    ...panelStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  content: { flex: 1, gap: 2 },
});

export default ListRow;
