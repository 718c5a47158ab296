import DevelopmentApp from '@pocketcue/dev/DevelopmentApp';
import { createSandboxBilling } from '@pocketcue/dev/sandboxBilling';
import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';
import { createFakeRelay } from './fakeRelay';
import FakeRelayBar from './FakeRelayBar';

const { relay, setBehavior } = createFakeRelay();
const billing = createSandboxBilling({
  issueReceipt: async ({ productId }) => ({ platform: 'ios', receipt: productId, productId }),
});
const serviceOverrides = { relay, billing };

registerRootComponent(() => (
  <View style={StyleSheet.absoluteFill}>
    <DevelopmentApp serviceOverrides={serviceOverrides} />
    <FakeRelayBar onChange={setBehavior} />
  </View>
));
