import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { ALLERGEN_LABELS } from '../../../tools/format/dietary';
import AppText from '../../Common/AppText';
import Badge from '../../Common/Badge';
import WrapRow from '../../Common/WrapRow';

const AllergenBadges = ({ dish, profileAllergens }) => {
  const { allergens, printedAllergens } = dish;
  const isPrinted = (allergen) => printedAllergens.includes(allergen);
  const groups = [
    { label: 'Printed', tone: 'warning', members: allergens.filter(isPrinted) },
    {
      label: 'Likely',
      tone: 'body',
      members: allergens.filter((allergen) => !isPrinted(allergen)),
    },
  ].filter(({ members }) => members.length > 0);

  return (
    <WrapRow style={styles.groups}>
      {groups.map(({ label, tone, members }) => (
        <WrapRow key={label} style={styles.group}>
          <AppText variant="caption">{label}</AppText>
          {members.map((allergen) => (
            <Badge
              key={allergen}
              label={ALLERGEN_LABELS[allergen]}
              tone={profileAllergens.includes(allergen) ? 'error' : tone}
            />
          ))}
        </WrapRow>
      ))}
      {groups.length === 0 && (
        <WrapRow style={styles.group}>
          <AppText variant="caption">Allergens</AppText>
          <Badge label="Not known, ask staff" />
        </WrapRow>
      )}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  groups: { columnGap: spacing.md, marginTop: spacing.xs },
  group: { columnGap: spacing.xs, maxWidth: '100%' },
});

export default AllergenBadges;
