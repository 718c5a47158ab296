import Icon from './Icon';

const SelectionIcon = ({ selected }) => (
  <Icon
    name={selected ? 'radio-button-on-outline' : 'radio-button-off-outline'}
    size={22}
    tone={selected ? 'action' : 'muted'}
  />
);

export default SelectionIcon;
