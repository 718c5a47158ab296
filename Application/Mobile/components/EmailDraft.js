import { useEffect } from 'react';
import { useUsage } from '../tools/queries/billing';
import { useCancelProcessing } from '../tools/queries/captures';
import { useCard, useRequestEmailDraft } from '../tools/queries/cards';
import Button from './Common/Button';
import ErrorState from './Common/ErrorState';
import LoadingState from './Common/LoadingState';
import QueryScreen from './Common/QueryScreen';
import Screen from './Common/Screen';
import EmailForm from './EmailDraft/EmailForm';

const EmailDraft = ({ navigation, route }) => {
  const { captureId } = route.params;
  const cardQuery = useCard(captureId);
  const cancelProcessing = useCancelProcessing();
  const { mutate: requestDraft, isIdle, isPending } = useRequestEmailDraft();
  const { data: usage } = useUsage();
  const hasJustSubscribed = cardQuery.data?.jobError?.code === 'quota_exceeded' && usage?.unlimited;

  // The request does nothing when a draft exists or is being written.
  useEffect(() => {
    requestDraft({ captureId });
  }, [requestDraft, captureId]);

  useEffect(() => {
    if (hasJustSubscribed) requestDraft({ captureId });
  }, [hasJustSubscribed, requestDraft, captureId]);

  const handleCancel = () => {
    cancelProcessing.mutate({ captureId });
    navigation.goBack();
  };

  const renderDraft = ({ emailDraft, activeJob, jobError }) => {
    if (emailDraft) return <EmailForm captureId={captureId} draft={emailDraft} />;
    if (isIdle || isPending || cardQuery.isFetching || activeJob === 'email') {
      return (
        <Screen footer={<Button label="Cancel" onPress={handleCancel} />}>
          <LoadingState label="Writing your email…" />
        </Screen>
      );
    }
    return (
      <Screen>
        <ErrorState
          title="The email was not written"
          hint={jobError?.message ?? 'No action was used.'}
          onRetry={() => requestDraft({ captureId })}
        />
      </Screen>
    );
  };

  return <QueryScreen queries={[cardQuery]}>{renderDraft}</QueryScreen>;
};

export default EmailDraft;
