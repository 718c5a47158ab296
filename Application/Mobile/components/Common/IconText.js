import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const IconText = ({ icon, tone = 'muted', children }) => (
  <View style={styles.row}>
    <Icon name={icon} size={15} tone={tone} style={styles.icon} />
    <AppText variant="detail" tone={tone} style={styles.text}>
      {children}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { marginTop: 2 },
  text: { flexShrink: 1 },
});

export default IconText;
