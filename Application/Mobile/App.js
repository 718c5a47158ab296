import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import Toast from './components/Common/Toast';
import { colors } from './constants/theme';
import AppNavigator from './navigation/AppNavigator';
import { createQueryClient } from './tools/queries/queryClient';
import { ServicesContext } from './tools/ServicesContext';
import { showErrorAlert } from './tools/showErrorAlert';

const FONT_SOURCES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

preventAutoHideAsync();

const App = ({ services }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [queryClient] = useState(() =>
    createQueryClient({ onError: (message) => showErrorAlert(services, message) }),
  );

  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView onLayout={() => hideSplash()} style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <AppNavigator />
            <Toast />
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});

export default App;
