import { StyleSheet, View } from 'react-native';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { sizes, spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import IconButton from '../Common/IconButton';
import RowGroup from '../Common/RowGroup';
import ValueRow from '../Common/ValueRow';
import InputNotices from './InputNotices';
import { PRIMARY_INPUTS, SECONDARY_INPUTS } from './inputs';
import InputTile from './InputTile';
import MenuOptions from './MenuOptions';
import SpokenLanguages from './SpokenLanguages';
import { useStartCapture } from './useStartCapture';

const InputStep = ({ options, onChange }) => {
  const { label: modeLabel, canRecord } = CAPTURE_MODES[options.type];
  const { startCapture, startingInput, deniedInputs } = useStartCapture(options);
  const isStarting = startingInput !== null;
  const isOffered = ({ isSpeech }) => canRecord || !isSpeech;

  return (
    <>
      <View style={styles.titleRow}>
        <IconButton
          icon="chevron-back-outline"
          label="Change mode"
          tone="body"
          size={24}
          disabled={isStarting}
          onPress={() => onChange({})}
        />
        <AppText variant="title" role="heading" centered style={styles.title}>
          {modeLabel}
        </AppText>
      </View>
      {options.type === 'menu' && <MenuOptions options={options} onChange={onChange} />}
      <InputNotices
        isCameraDenied={deniedInputs.camera}
        isMicrophoneDenied={canRecord && deniedInputs.recording}
      />
      <View style={styles.tiles}>
        {PRIMARY_INPUTS.filter(isOffered).map(({ name, icon, label, limit }) => (
          <InputTile
            key={name}
            icon={icon}
            label={label}
            hint={limit}
            busy={startingInput === name}
            disabled={isStarting || (name === 'recording' && deniedInputs.recording)}
            onPress={() => startCapture(name)}
          />
        ))}
      </View>
      {canRecord && <SpokenLanguages />}
      <RowGroup>
        {SECONDARY_INPUTS.filter(isOffered).map(({ name, icon, label, limit }) => (
          <ValueRow
            key={name}
            icon={icon}
            label={label}
            value={limit}
            busy={startingInput === name}
            disabled={isStarting}
            onPress={() => startCapture(name)}
          />
        ))}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  // The right padding clears the sheet's close button.
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    paddingRight: sizes.touchTarget,
  },
  title: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default InputStep;
