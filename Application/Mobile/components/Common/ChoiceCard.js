import { StyleSheet, View } from 'react-native';
import { colors, panelStyle, radii, spacing } from '../../constants/theme';
import AppText from './AppText';
import Avatar from './Avatar';
import Icon from './Icon';
import SelectionIcon from './SelectionIcon';
import Touchable from './Touchable';

/** A radio button when `selected` is a boolean, otherwise a button. */
const ChoiceCard = ({ icon, title, description, selected, disabled, onPress }) => {
  const isRadio = selected !== undefined;
  const indicator = isRadio ? (
    <SelectionIcon selected={selected} />
  ) : (
    <Icon name="chevron-forward-outline" size={18} tone="muted" />
  );

  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-label={title}
      aria-valuetext={description}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      {icon && <Avatar icon={icon} />}
      <View style={styles.content}>
        <AppText variant="title">{title}</AppText>
        {Boolean(description) && <AppText variant="detail">{description}</AppText>}
      </View>
      {indicator}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    ...panelStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  content: { flex: 1, gap: 2 },
});

export default ChoiceCard;
