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
import { useCopyText } from '../Common/useCopyText';
import WrapRow from '../Common/WrapRow';
import { useAutosavedDraft } from './useAutosavedDraft';

const EmailForm = ({ captureId, draft }) => {
  const { clipboard, dialogs, links } = useServices();
  const { inputs, getFieldProps } = useAutosavedDraft(captureId, draft);
  const copyText = useCopyText();
  const draftText = `${inputs.subject}\n\n${inputs.body}`;

  const openMailApp = async (url) => {
    if (await links.openUrl(url)) return;
    await clipboard.copyText(draftText);
    showToast('No mail app is set up, so the draft was copied.', { tone: 'warning' });
  };

  const composeEmail = async () => {
    const url = buildMailtoUrl(inputs);
    if (url) {
      await openMailApp(url);
      return;
    }
    await clipboard.copyText(draftText);
    const isConfirmed = await dialogs.confirm({
      title: 'The draft was copied',
      message: 'It is too long to hand to your mail app. Paste it into a new email.',
      confirmLabel: 'Open mail',
    });
    if (isConfirmed) await openMailApp('mailto:');
  };

  // A mutation, so that the query client reports a failure.
  const composeMutation = useMutation({ mutationFn: composeEmail });

  return (
    <Screen
      footer={
        <WrapRow style={styles.actions}>
          <Button
            label="Copy"
            icon="copy-outline"
            onPress={() => copyText(draftText)}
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
