import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../constants/theme';

const Icon = ({ name, size = 20, tone = 'action', style }) => (
  <Ionicons name={name} size={size} color={colors[tone]} style={style} aria-hidden />
);

export default Icon;
