import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('renders Projects', async () => {
  await renderApp('/');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});
