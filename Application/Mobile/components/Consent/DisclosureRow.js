import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Avatar from '../Common/Avatar';

const DisclosureRow = ({ icon, title, description }) => (
  <View accessible style={styles.row}>
    <Avatar icon={icon} />
    <View style={styles.content}>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="detail">{description}</AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  content: { flex: 1, gap: 2 },
});

export default DisclosureRow;
