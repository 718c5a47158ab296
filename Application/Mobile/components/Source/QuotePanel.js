import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Panel from '../Common/Panel';

const QuotePanel = ({ label, quote }) => (
  <Panel hero style={styles.panel}>
    <AppText variant="label" tone="action">
      {label}
    </AppText>
    <AppText tone="title" selectable>{`“${quote}”`}</AppText>
  </Panel>
);

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
});

export default QuotePanel;
