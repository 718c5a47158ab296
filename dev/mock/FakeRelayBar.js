import AppText from '@pocketcue/mobile/components/Common/AppText';
import Chip from '@pocketcue/mobile/components/Common/Chip';
import { colors, spacing } from '@pocketcue/mobile/constants/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const BEHAVIOR_LABELS = { fixtures: 'Fixtures', error: 'Error', limit: 'Limit' };

const FakeRelayBar = ({ onChange }) => {
  const [selectedBehavior, setSelectedBehavior] = useState('fixtures');

  const handleSelect = (behavior) => {
    setSelectedBehavior(behavior);
    onChange(behavior);
  };

  return (
    <View style={styles.bar}>
      <AppText variant="label" tone="warning">
        FAKE RELAY
      </AppText>
      {Object.entries(BEHAVIOR_LABELS).map(([behavior, label]) => (
        <Chip
          key={behavior}
          label={label}
          selected={behavior === selectedBehavior}
          onPress={() => handleSelect(behavior)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.raised,
  },
});

export default FakeRelayBar;
