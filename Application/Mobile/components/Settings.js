import { useSettings } from '../tools/queries/settings';
import QueryScreen from './Common/QueryScreen';
import Screen from './Common/Screen';
import AboutSection from './Settings/AboutSection';
import DataSection from './Settings/DataSection';
import PreferencesSection from './Settings/PreferencesSection';
import SubscriptionSection from './Settings/SubscriptionSection';

const Settings = () => {
  const settingsQuery = useSettings();

  return (
    <QueryScreen queries={[settingsQuery]}>
      {(settings) => (
        <Screen>
          <SubscriptionSection />
          <PreferencesSection settings={settings} />
          <DataSection settings={settings} />
          <AboutSection />
        </Screen>
      )}
    </QueryScreen>
  );
};

export default Settings;
