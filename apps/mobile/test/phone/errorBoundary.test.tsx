import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../../src/shell/ErrorBoundary';

test('a screen that crashes gives way to one that can try again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Flaky() {
    if (broken) throw new Error('crash');
    return <Text>Recovered</Text>;
  }

  render(<Flaky />, { wrapper: ErrorBoundary });
  expect(screen.getByText('Something went wrong')).toBeVisible();
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Recovered')).toBeVisible();
});
