import { DOUBLE_TAP } from '@/theme';

test('the second half of a double tap is ignored, also by the control that has taken the place', () => {
  const { render, fireEvent } = require('@testing-library/react-native/pure');
  const { View } = require('react-native');
  const { Touchable } = require('../touchable');
  const pressed: string[] = [];
  const control = (name: string, isRepeatable = false) => (
    <View>
      <Touchable key={name} isRepeatable={isRepeatable} onPress={() => pressed.push(name)} />
    </View>
  );
  const screen = render(control('first'));
  function tap(next: React.ReactElement, timestamp: number, pageX = 100) {
    screen.rerender(next);
    fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX, pageY: 600, timestamp } });
  }

  tap(control('first'), 0);
  tap(control('too soon'), DOUBLE_TAP.ms - 1, 105);
  tap(control('later'), DOUBLE_TAP.ms);
  tap(control('repeatable', true), DOUBLE_TAP.ms + 1);
  tap(control('elsewhere'), DOUBLE_TAP.ms + 2, 100 + DOUBLE_TAP.radius);
  expect(pressed).toEqual(['first', 'later', 'repeatable', 'elsewhere']);
});
