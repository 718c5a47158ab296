import { useIsOnline } from '../../tools/queries/connectivity';
import { useServices } from '../../tools/ServicesContext';
import Banner from '../Common/Banner';

const InputNotices = ({ isCameraDenied, isMicrophoneDenied }) => {
  const { links } = useServices();
  const isOnline = useIsOnline();
  const deniedProps = {
    tone: 'warning',
    actionLabel: 'Open Settings',
    onAction: links.openSettings,
  };

  return (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message="You’re offline. Capture now, and the card is made when you reconnect."
        />
      )}
      {isCameraDenied && (
        <Banner {...deniedProps} message="Camera access is off. Choose from Photos instead." />
      )}
      {isMicrophoneDenied && (
        <Banner {...deniedProps} message="Microphone access is off, so Pocketcue can’t record." />
      )}
    </>
  );
};

export default InputNotices;
