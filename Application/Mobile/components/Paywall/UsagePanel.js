import { DateTime } from 'luxon';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatDate, formatLocalDate } from '../../tools/format/dates';
import { useEntitlement, useUsage } from '../../tools/queries/billing';
import { useTimeZone } from '../../tools/queries/clock';
import AppText from '../Common/AppText';
import Meter from '../Common/Meter';
import Panel from '../Common/Panel';

const getResetDate = (periodMonth) => DateTime.fromISO(periodMonth).plus({ months: 1 }).toISODate();

const FreeUsage = ({ usage: { advancedUsed, limit, periodMonth } }) => {
  const summary = `${advancedUsed} of ${limit} used this month`;
  return (
    <>
      <AppText variant="title">{summary}</AppText>
      <Meter label="Free actions" value={advancedUsed / Math.max(limit, 1)} valueText={summary} />
      <AppText variant="detail" tone="muted">
        {`A new card, a regeneration or an email draft uses one free action. Resets on ${formatDate(getResetDate(periodMonth))}.`}
      </AppText>
    </>
  );
};

const UnlimitedUsage = () => {
  const { data: entitlement } = useEntitlement();
  const timeZone = useTimeZone();
  return (
    <>
      <AppText variant="title">Unlimited</AppText>
      <AppText variant="detail" tone="muted">
        {entitlement?.expiresAt
          ? `Your current period runs until ${formatLocalDate(entitlement.expiresAt, timeZone)}.`
          : 'Your subscription is active.'}
      </AppText>
    </>
  );
};

const UsagePanel = () => {
  const { data: usage } = useUsage();
  if (!usage) return null;

  return (
    <Panel hero style={styles.panel}>
      {usage.unlimited ? <UnlimitedUsage /> : <FreeUsage usage={usage} />}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
});

export default UsagePanel;
