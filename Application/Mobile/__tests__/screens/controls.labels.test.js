import { render } from '@testing-library/react-native';
import Button from '../../components/Common/Button';
import Checkbox from '../../components/Common/Checkbox';
import IconButton from '../../components/Common/IconButton';

test.each([
  ['Button', Button],
  ['Checkbox', Checkbox],
  ['IconButton', IconButton],
])('%s does not render without a label', (name, Control) => {
  expect(() => render(<Control icon="add-outline" />)).toThrow(
    `${name} requires a non-empty "label" prop`,
  );
});
