import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { buildMailtoUrl } from '../../tools/format/mailtoUrl';
import { useServices } from '../../tools/ServicesContext';
import AccuracyBanner from '../Common/AccuracyBanner';
import Button from '../Common/Button';
import Screen from '../Common/Screen';
import TextField from '../Common/TextField';
import { showToast } from '../Common/toastStore';
import WrapRow from '../Common/WrapRow';
import { useAutosavedDraft } from './useAutosavedDraft';

const EmailForm = ({ captureId, draft }) => {
  const { clipboard, dialogs, links } = useServices();
  const { inputs, getFieldProps } = useAutosavedDraft(captureId, draft);

  const copyDraft = () => clipboard.copyText(`${inputs.subject}\n\n${inputs.body}`);

  const openMailApp = async (url) => {
    if (await links.openUrl(url)) return;
    await copyDraft();
    showToast('No mail app is set up, so the draft was copied.', { tone: 'warning' });
  };

  const composeEmail = async () => {
    const url = buildMailtoUrl(inputs);
    if (url) {
      await openMailApp(url);
      return;
    }
    await copyDraft();
    const isConfirmed = await dialogs.confirm({
      title: 'The draft was copied',
      message: 'It is too long to hand to your mail app. Paste it into a new email.',
      confirmLabel: 'Open mail',
    });
    if (isConfirmed) await openMailApp('mailto:');
  };

  // As mutations, so that the query client reports a failure.
  const copyMutation = useMutation({
    mutationFn: copyDraft,
    onSuccess: () => showToast('Copied', { tone: 'success' }),
  });
  const composeMutation = useMutation({ mutationFn: composeEmail });

  return (
    <Screen
      footer={
        <WrapRow style={styles.actions}>
          <Button
            label="Copy"
            icon="copy-outline"
            onPress={() => copyMutation.mutate()}
            style={styles.action}
          />
          <Button
            label="Open in mail"
            variant="primary"
            icon="mail-outline"
            onPress={() => composeMutation.mutate()}
            style={styles.action}
          />
        </WrapRow>
      }
    >
      <AccuracyBanner />
      <TextField
        label="Subject"
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        {...getFieldProps('subject')}
      />
      <TextField
        label="Body"
        multiline
        scrollEnabled={false}
        style={styles.body}
        {...getFieldProps('body')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { minHeight: 320 },
  actions: { rowGap: spacing.sm },
  action: { flexGrow: 1 },
});

export default EmailForm;
