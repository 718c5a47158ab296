import { CAPTURE_MODES } from '../../constants/captureModes';
import ChoiceCard from '../Common/ChoiceCard';
import IntroHeading from '../Common/IntroHeading';

const ModeStep = ({ onSelect }) => (
  <>
    <IntroHeading overline="Capture" title="What is it?" />
    {Object.entries(CAPTURE_MODES).map(([type, { icon, label, description }]) => (
      <ChoiceCard
        key={type}
        icon={icon}
        title={label}
        description={description}
        onPress={() => onSelect(type)}
      />
    ))}
  </>
);

export default ModeStep;
