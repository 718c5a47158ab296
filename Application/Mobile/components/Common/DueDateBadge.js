import { formatDate } from '../../tools/format/dates';
import Badge from './Badge';

const DueDateBadge = ({ dueDate, today, done = false }) => {
  if (!done && dueDate < today) {
    return <Badge tone="error" label={`Overdue · ${formatDate(dueDate)}`} />;
  }
  if (!done && dueDate === today) return <Badge tone="warning" label="Due today" />;
  return <Badge label={`Due ${formatDate(dueDate)}`} />;
};

export default DueDateBadge;
