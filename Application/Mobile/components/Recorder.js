import { useStore } from 'zustand';
import { getErrorMessage } from '../tools/rules/errors';
import ErrorState from './Common/ErrorState';
import LoadingState from './Common/LoadingState';
import Screen from './Common/Screen';
import ActiveRecording from './Recorder/ActiveRecording';
import { useRecordingSession } from './Recorder/useRecordingSession';

const Recorder = ({ navigation, route }) => {
  const session = useRecordingSession(route.params.options);
  const phase = useStore(session.store, (state) => state.phase);
  const error = useStore(session.store, (state) => state.error);

  if (phase === 'active') return <ActiveRecording session={session} />;

  return (
    <Screen>
      {phase === 'starting' && <LoadingState label="Starting the microphone" />}
      {phase === 'saving' && <LoadingState label="Saving your recording" />}
      {phase === 'startFailed' && (
        <ErrorState
          title="Recording couldn’t start"
          hint="Check that no call or other app is using the microphone, and that the phone has free storage."
          onRetry={() => navigation.replace('Recorder', route.params)}
        />
      )}
      {phase === 'saveFailed' && (
        <ErrorState
          title="Your recording isn’t in the Library yet"
          hint={`${getErrorMessage(error)} The audio is kept, and Pocketcue will also try again the next time it starts.`}
          onRetry={session.save}
        />
      )}
    </Screen>
  );
};

export default Recorder;
