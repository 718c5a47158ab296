import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import Capture from '../components/Capture';
import { closeCaptureSheet, useIsCaptureSheetOpen } from '../components/Capture/captureSheetStore';
import { showToast } from '../components/Common/toastStore';
import { useDataLifecycle } from '../tools/queue/useDataLifecycle';
import NavigationEffects from './NavigationEffects';
import { NAVIGATION_THEME } from './navigationTheme';
import RootStack from './RootStack';

const handleSheetError = () => {
  closeCaptureSheet();
  showToast('Capture ran into a problem. Please try again.', { tone: 'error' });
};

const AppNavigator = () => {
  useDataLifecycle();
  const navigationRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState(null);
  const isCaptureSheetOpen = useIsCaptureSheetOpen();

  const handleRouteChange = () => setRouteName(navigationRef.getCurrentRoute().name);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={handleRouteChange}
      onStateChange={handleRouteChange}
    >
      <View aria-hidden={isCaptureSheetOpen} collapsable={false} style={styles.stack}>
        <RootStack />
      </View>
      {isCaptureSheetOpen && (
        <ErrorBoundary fallback={null} onError={handleSheetError}>
          <Capture />
        </ErrorBoundary>
      )}
      {routeName !== null && <NavigationEffects routeName={routeName} />}
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  stack: { flex: 1 },
});

export default AppNavigator;
