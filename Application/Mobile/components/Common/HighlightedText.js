import { StyleSheet, Text } from 'react-native';
import { colors, fonts } from '../../constants/theme';
import AppText from './AppText';

const HighlightedText = ({ before, match, after, ...textProps }) => (
  <AppText {...textProps}>
    {before}
    <Text style={styles.match}>{match}</Text>
    {after}
  </AppText>
);

const styles = StyleSheet.create({
  match: { fontFamily: fonts.semiBold, color: colors.title, backgroundColor: colors.highlight },
});

export default HighlightedText;
