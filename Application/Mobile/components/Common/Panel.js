import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { gradients, panelStyle, spacing } from '../../constants/theme';

const Panel = ({ hero = false, style, children, ...viewProps }) => (
  <View style={[styles.panel, hero && styles.hero, style]} {...viewProps}>
    {hero && <LinearGradient colors={gradients.hero} style={StyleSheet.absoluteFill} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  panel: { ...panelStyle, gap: spacing.md, padding: spacing.md, overflow: 'hidden' },
  hero: { padding: spacing.lg },
});

export default Panel;
