import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('shows only the gate, without a way to skip it, while the overlay permission is denied', async () => {
  await renderApp();

  expect(screen.getByRole('button')).toHaveAccessibleName('Allow display over apps');
  expect(screen.queryAllByRole('tab')).toEqual([]);
  expect(screen.queryByText('No alarm found')).toBeNull();
});
