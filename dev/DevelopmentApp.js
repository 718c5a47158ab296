import App from '@pocketcue/mobile/App';
import { use, useMemo } from 'react';
import { Platform } from 'react-native';

// Each module imports libraries that fail to load on the other platform.
const platformServicesPromise =
  Platform.OS === 'web'
    ? require('./browser/createBrowserServices').createBrowserServices()
    : require('./phone/createPhoneServices').createPhoneServices();

/** The app with this platform's development services, replaced by any `serviceOverrides`. */
const DevelopmentApp = ({ serviceOverrides }) => {
  const platformServices = use(platformServicesPromise);
  const services = useMemo(
    () => ({ ...platformServices, ...serviceOverrides }),
    [platformServices, serviceOverrides],
  );
  return <App services={services} />;
};

export default DevelopmentApp;
