import { useUpdateSettings } from '../tools/queries/settings';
import Button from './Common/Button';
import IntroScreen from './Common/IntroScreen';
import RowGroup from './Common/RowGroup';
import DisclosureRow from './Consent/DisclosureRow';
import { UPLOAD_DISCLOSURES } from './Consent/uploadDisclosures';

const Consent = ({ navigation }) => {
  const updateSettings = useUpdateSettings();

  const handleAnswer = (uploadConsent) =>
    updateSettings.mutate({ uploadConsent }, { onSuccess: () => navigation.goBack() });

  const footer = (
    <>
      <Button
        label="Agree and continue"
        variant="primary"
        disabled={updateSettings.isPending}
        onPress={() => handleAnswer('granted')}
      />
      <Button
        label="Not now"
        variant="plain"
        disabled={updateSettings.isPending}
        onPress={() => handleAnswer('declined')}
      />
    </>
  );

  return (
    <IntroScreen
      overline="Your privacy"
      title="Before you upload"
      subtitle="Cards are made on a server, and only if you agree. You can change this in Settings."
      footer={footer}
    >
      <RowGroup>
        {UPLOAD_DISCLOSURES.map((disclosure) => (
          <DisclosureRow key={disclosure.title} {...disclosure} />
        ))}
      </RowGroup>
    </IntroScreen>
  );
};

export default Consent;
