import { StyleSheet, View } from 'react-native';
import { openCaptureSheet } from '../components/Capture/captureSheetStore';
import IconButton from '../components/Common/IconButton';
import { colors, columnStyle, radii } from '../constants/theme';
import { useAttentionCounts } from '../tools/queries/attention';
import TabButton from './TabButton';

const BAR_HEIGHT = 60;
const CAPTURE_BUTTON_SIZE = 68;
const CAPTURE_BUTTON_RISE = 16;

const TabBar = ({ state, navigation, insets }) => {
  const { data: attentionCounts } = useAttentionCounts();

  const getTabProps = (routeName) => {
    const route = state.routes.find(({ name }) => name === routeName);
    return {
      selected: route === state.routes[state.index],
      onPress: () => {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(routeName);
      },
    };
  };

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.row}>
        <TabButton icon="albums-outline" label="Library" {...getTabProps('Library')} />
        <IconButton
          icon="add-outline"
          label="New capture"
          tone="title"
          size={32}
          onPress={() => openCaptureSheet()}
          style={styles.captureButton}
        />
        <TabButton
          icon="notifications-outline"
          label="Needs Attention"
          count={attentionCounts?.totalCount}
          {...getTabProps('Attention')}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface },
  row: { ...columnStyle, flexDirection: 'row', minHeight: BAR_HEIGHT },
  captureButton: {
    width: CAPTURE_BUTTON_SIZE,
    height: CAPTURE_BUTTON_SIZE,
    marginTop: -CAPTURE_BUTTON_RISE,
    backgroundColor: colors.solid,
    borderColor: colors.page,
    borderWidth: 4,
    borderRadius: radii.round,
  },
});

export default TabBar;
