import IconText from '../Common/IconText';

const ComputedNote = ({ computedFrom }) => (
  <IconText icon="calculator-outline">{`Computed: ${computedFrom}`}</IconText>
);

export default ComputedNote;
