import { MAX_TRANSCRIPT_LENGTH } from '@pocketcue/contract/limits.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CAPTURE_MODES } from '../constants/captureModes';
import { formatNumber } from '../tools/format/text';
import { useImportCapture } from '../tools/queries/captures';
import { useServices } from '../tools/ServicesContext';
import { useDiscardGuard } from './Capture/useDiscardGuard';
import Button from './Common/Button';
import Screen from './Common/Screen';
import TextField from './Common/TextField';
import { showToast } from './Common/toastStore';
import WrapRow from './Common/WrapRow';

const PLACEHOLDER_BY_TYPE = {
  menu: 'Dishes and prices, one on each line',
  meeting: 'Meeting notes or a transcript',
  study: 'Lecture notes or a textbook passage',
  document: 'The text of a bill, letter or contract',
};

const CaptureText = ({ navigation, route }) => {
  const { options } = route.params;
  const { clipboard } = useServices();
  const [text, setText] = useState('');
  const importCapture = useImportCapture();
  const hasText = text.trim() !== '';
  const isTooLong = text.length > MAX_TRANSCRIPT_LENGTH;
  const lengthText = `${formatNumber(text.length)} of ${formatNumber(MAX_TRANSCRIPT_LENGTH)} characters`;

  useDiscardGuard({
    isEnabled: hasText,
    title: 'Discard this text?',
    message: 'No card has been made from it yet.',
  });

  const paste = useMutation({
    mutationFn: () => clipboard.readText(),
    onSuccess: (pastedText) => {
      if (pastedText.trim() === '') showToast('There is no text on the clipboard');
      else setText((current) => (current === '' ? pastedText : `${current}\n${pastedText}`));
    },
  });

  const handleSubmit = () =>
    importCapture.mutate(
      { ...options, text },
      { onSuccess: (captureId) => navigation.replace('Processing', { captureId }) },
    );

  return (
    <Screen>
      <TextField
        label={`${CAPTURE_MODES[options.type].label} text`}
        placeholder={PLACEHOLDER_BY_TYPE[options.type]}
        hint={lengthText}
        error={isTooLong ? `Too long: ${lengthText}. Split it into several captures.` : undefined}
        multiline
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <WrapRow>
        <Button
          label="Paste"
          icon="clipboard-outline"
          onPress={() => paste.mutate()}
          style={styles.button}
        />
        <Button
          label="Create card"
          variant="primary"
          disabled={!hasText || isTooLong}
          busy={importCapture.isPending}
          onPress={handleSubmit}
          style={styles.button}
        />
      </WrapRow>
    </Screen>
  );
};

const styles = StyleSheet.create({
  // A fixed height keeps the buttons above the keyboard however long the text is.
  input: { height: 220 },
  button: { flexGrow: 1 },
});

export default CaptureText;
