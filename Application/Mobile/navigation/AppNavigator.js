import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Capture from '../components/Capture';
import { useIsCaptureSheetOpen } from '../components/Capture/captureSheetStore';
import { useDataLifecycle } from '../tools/queue/useDataLifecycle';
import NavigationEffects from './NavigationEffects';
import { NAVIGATION_THEME } from './navigationTheme';
import RootStack from './RootStack';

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
      {isCaptureSheetOpen && <Capture />}
      {routeName !== null && <NavigationEffects routeName={routeName} />}
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  stack: { flex: 1 },
});

export default AppNavigator;
