import { useState } from 'react';
import { formatLocalDateTime } from '../../tools/format/dates';
import { useCancelReminder, useSetReminder } from '../../tools/queries/items';
import { useCurrentTime, useTimeZone } from '../../tools/queries/clock';
import { useServices } from '../../tools/ServicesContext';
import Button from '../Common/Button';
import { showToast } from '../Common/toastStore';

/** Sets or removes the reminder of `item`. Without `hasDate`, the user picks the day first. */
const ReminderButton = ({ listName, item, name, hasDate, today }) => {
  const { DatePicker, dialogs, links } = useServices();
  const setReminder = useSetReminder();
  const cancelReminder = useCancelReminder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentTime = useCurrentTime();
  const timeZone = useTimeZone();
  const reminderTimeText = item.reminderAt && formatLocalDateTime(item.reminderAt, timeZone);
  const target = { listName, itemId: item.id };

  const offerSettings = async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Enable notifications in Settings',
      message: 'Pocketcue needs them to remind you. Turn them on, then set the reminder again.',
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) await links.openSettings();
  };

  const confirmOneHourDelay = () =>
    dialogs.confirm({
      title: 'Today’s reminder time has passed',
      message: 'Pocketcue can remind you in one hour instead.',
      confirmLabel: 'In one hour',
    });

  const requestReminder = (options) => {
    const handleOutcome = async ({ outcome, fireAt }) => {
      if (outcome === 'scheduled') {
        showToast(`Reminder set for ${formatLocalDateTime(fireAt, timeZone)}`, { tone: 'success' });
      } else if (outcome === 'denied') {
        await offerSettings();
      } else if (outcome === 'pastDate') {
        showToast('That date has passed. Change it to set a reminder.', { tone: 'warning' });
      } else if (await confirmOneHourDelay()) {
        requestReminder({ ...options, inOneHour: true });
      }
    };
    setReminder.mutate({ ...target, ...options }, { onSuccess: handleOutcome });
  };

  const handlePickDate = (date) => {
    setIsPickerOpen(false);
    requestReminder({ date });
  };

  const handleRemove = async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove this reminder?',
      message: `It is set for ${reminderTimeText}.`,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) cancelReminder.mutate(target);
  };

  if (item.reminderAt && item.reminderAt > currentTime) {
    return (
      <Button
        label={reminderTimeText}
        accessibilityLabel={`Remove reminder: ${name}`}
        aria-valuetext={reminderTimeText}
        variant="plain"
        tone="success"
        icon="alarm-outline"
        compact
        onPress={handleRemove}
      />
    );
  }
  return (
    <>
      <Button
        label="Set reminder"
        accessibilityLabel={`Set reminder: ${name}`}
        variant="plain"
        icon="notifications-outline"
        compact
        busy={setReminder.isPending}
        onPress={() => (hasDate ? requestReminder() : setIsPickerOpen(true))}
      />
      {isPickerOpen && (
        <DatePicker
          title="Remind me on"
          value={null}
          minimumDate={today}
          onConfirm={handlePickDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default ReminderButton;
