jest.doMock('expo-font', () => ({ isLoaded: () => true }));

test('"Check the marked fields" is said only while every error has a field that shows it', () => {
  const { render } = require('@testing-library/react-native/pure');
  const { Field } = require('../field');
  const { SaveButton } = require('../save-button');
  const error = 'Choose one of this customer’s machines';
  const form = (isFieldDrawn: boolean) => (
    <>
      {isFieldDrawn && <Field label="Machine" error={error} />}
      <SaveButton form={{ fieldErrors: [error], isSaving: false }} onPress={jest.fn()} />
    </>
  );

  const screen = render(form(true));
  expect(screen.getAllByText(error)).toHaveLength(1);
  expect(screen.getByText('Check the marked fields')).toBeTruthy();

  screen.rerender(form(false));
  expect(screen.getAllByText(error)).toHaveLength(1);
  expect(screen.queryByText('Check the marked fields')).toBeNull();
});
