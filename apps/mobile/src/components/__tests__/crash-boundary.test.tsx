test('a crashed screen is reported, and the user can carry on', () => {
  const reportCrash = jest.fn();
  jest.doMock('@/platform/crash-reports', () => ({ reportCrash }));
  // Each test starts with fresh modules, as a newly launched app does.
  const { fireEvent, render } = require('@testing-library/react-native/pure');
  const { Text } = require('react-native');
  const { CrashBoundary } = require('../crash-boundary');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = { error: new Error('Bad row') };
  function Screen() {
    if (fault.error) throw fault.error;
    return <Text>The board</Text>;
  }
  const screen = render(
    <CrashBoundary>
      <Screen />
    </CrashBoundary>,
  );
  expect(reportCrash).toHaveBeenCalledWith(fault.error);

  fault.error = null;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('The board')).toBeTruthy();
});
