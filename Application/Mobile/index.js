import { registerRootComponent } from 'expo';
import App from './App';
import { createUnavailableBilling } from './tools/services/billing';
import { createCallMonitor } from './tools/services/callMonitor';
import { createServices } from './tools/services/createServices';
import { createSharing } from './tools/services/sharing';

const services = createServices({
  billing: createUnavailableBilling(),
  callMonitor: createCallMonitor(),
  sharing: createSharing(),
});

registerRootComponent(() => <App services={services} />);
