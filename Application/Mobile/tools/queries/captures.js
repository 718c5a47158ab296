import { cancelProcessing } from '../db/jobStore';
import { importCapture } from '../queue/importCapture';
import { retryCapture } from '../queue/jobRequests';
import { useStoreMutation } from './storeHooks';

export const useImportCapture = () => useStoreMutation(importCapture);

export const useRetryCapture = () => useStoreMutation(retryCapture);

export const useCancelProcessing = () => useStoreMutation(cancelProcessing);
