import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../tools/ServicesContext';

/** `deniedInputs` maps 'camera' and 'recording' to true once their permission has been denied. */
export const useInputPermissions = () => {
  const { imagePicker, recorder } = useServices();
  const [deniedInputs, setDeniedInputs] = useState({});

  // The user may return from the system settings with the permission changed.
  useEffect(() => {
    const refreshMicrophonePermission = async () => {
      const permission = await recorder.getPermission();
      if (permission === 'undetermined') return;
      setDeniedInputs((current) => ({ ...current, recording: permission === 'denied' }));
    };
    refreshMicrophonePermission();
    const subscription = AppState.addEventListener('change', refreshMicrophonePermission);
    return () => subscription.remove();
  }, [recorder]);

  const requestPermission = async (inputName) => {
    const isGranted = await (inputName === 'camera'
      ? imagePicker.requestCameraPermission()
      : recorder.requestPermission());
    setDeniedInputs((current) => ({ ...current, [inputName]: !isGranted }));
    return isGranted;
  };

  return { deniedInputs, requestPermission };
};
