import Badge from './Badge';
import WrapRow from './WrapRow';

const LowConfidenceBadge = () => (
  <WrapRow>
    <Badge tone="warning" icon="help-circle-outline" label="Uncertain, check the source" />
  </WrapRow>
);

export default LowConfidenceBadge;
