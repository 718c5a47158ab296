import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

const Statistic = ({ value, label, detail, tone }) => (
  <View
    accessible
    aria-label={[`${value} ${label}`, detail].filter(Boolean).join(', ')}
    style={styles.statistic}
  >
    <AppText variant="heading" tone={tone} centered>
      {value}
    </AppText>
    <AppText variant="detail" centered>
      {label}
    </AppText>
    {detail && (
      <AppText variant="caption" centered>
        {detail}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  statistic: { flexGrow: 1, alignSelf: 'flex-start', maxWidth: '100%' },
});

export default Statistic;
