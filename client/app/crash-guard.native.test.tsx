import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashGuard } from './crash-guard';

test('a screen that fails to draw can be started again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let client;
  const Name = () => <Text>{client.name}</Text>;
  render(<Name />, { wrapper: CrashGuard });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  client = { name: 'Ada' };
  fireEvent.press(screen.getByText('Start again'));
  expect(await screen.findByText('Ada')).toBeOnTheScreen();
});
