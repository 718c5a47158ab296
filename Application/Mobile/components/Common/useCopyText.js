import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../tools/ServicesContext';
import { showToast } from './toastStore';

/** Returns a function that copies its text. As a mutation, the query client reports a failure. */
export const useCopyText = () => {
  const { clipboard } = useServices();
  return useMutation({
    mutationFn: (text) => clipboard.copyText(text),
    onSuccess: () => showToast('Copied', { tone: 'success' }),
  }).mutate;
};
