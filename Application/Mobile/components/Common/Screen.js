import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, columnStyle, spacing } from '../../constants/theme';
import AccentDisc from './AccentDisc';
import { SCROLL_PROPS } from './scrollProps';

const Screen = ({
  scrollable = true,
  edges = ['bottom'],
  decorated = false,
  footer,
  contentStyle,
  children,
}) => {
  const headerHeight = useContext(HeaderHeightContext) ?? 0;

  // An edge-to-edge Android window is not resized for the keyboard. On iOS, SCROLL_PROPS handles it.
  return (
    <SafeAreaView edges={['left', 'right', ...edges]} style={styles.page}>
      {decorated && <AccentDisc />}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        keyboardVerticalOffset={edges.includes('top') ? 0 : headerHeight}
        style={styles.fill}
      >
        {scrollable ? (
          <ScrollView {...SCROLL_PROPS} contentContainerStyle={[styles.content, contentStyle]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { ...columnStyle, flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
  footer: {
    ...columnStyle,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});

export default Screen;
