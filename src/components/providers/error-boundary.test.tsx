import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './error-boundary';
import { ThemeProvider } from './theme-provider';

it('reports a render error and renders its children again on Try again', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('render failed');
  const reportError = jest.fn();
  const Content = jest.fn(() => {
    throw error;
  });
  render(
    <ThemeProvider themeName="dark">
      <ErrorBoundary errorReporter={{ reportError }}>
        <Content />
      </ErrorBoundary>
    </ThemeProvider>,
  );
  expect(reportError).toHaveBeenCalledWith(error);

  Content.mockImplementation(() => <Text>Content</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
