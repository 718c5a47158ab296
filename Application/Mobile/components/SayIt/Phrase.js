import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../Common/AppText';

const Phrase = ({ phrase: { text, transliteration, english }, language, variant = 'heading' }) => (
  <View style={styles.phrase}>
    <AppText variant={variant} accessibilityLanguage={language} selectable>
      {text}
    </AppText>
    {transliteration && <AppText tone="action">{transliteration}</AppText>}
    {english && english !== text && (
      <AppText variant="detail" tone="muted">
        {english}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  phrase: { gap: spacing.sm },
});

export default Phrase;
