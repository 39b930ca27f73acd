import { render, screen } from '@testing-library/react-native';
import { MissingApiUrl } from '../../app/src/config/MissingApiUrl';

test('a build with no API address names the missing setting', () => {
  render(<MissingApiUrl />);
  expect(screen.getByRole('alert')).toHaveTextContent(/Set PUBLIC_URL/);
});
