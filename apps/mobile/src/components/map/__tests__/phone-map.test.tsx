import type * as Testing from '@testing-library/react-native/pure';
import { customer, moved, SIZE, technician, trail } from '../../../../testing/map-sample';
import { isIos, phone } from '../../../../testing/phone';
import type { MapViewProps } from '../types';

const mockNativeMap = {
  animateCamera: jest.fn(),
  getCamera: async () => ({ zoom: 12 }),
};

jest.mock('../../icon', () => ({ Icon: () => null }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: function NativeMap({ ref, ...props }: { ref: never }) {
    const React = require('react');
    React.useImperativeHandle(ref, () => mockNativeMap);
    return React.createElement('NativeMap', { testID: 'native-map', ...props });
  },
  Marker: 'Marker',
  Circle: 'Circle',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

function show(props: Omit<MapViewProps, 'label'>, hasKey = true) {
  // The other platform's key is always set, and must not count.
  phone.buildSettings = { hasMapKey: { ios: !isIos || hasKey, android: isIos || hasKey } };
  mockNativeMap.animateCamera.mockClear();
  const { render, fireEvent, act }: typeof Testing = require('@testing-library/react-native/pure');
  const { MapView } = require('..');
  const screen = render(<MapView label="Map" {...props} />);
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: SIZE } });
  const update = (changes: Partial<MapViewProps>) =>
    screen.rerender(<MapView label="Map" {...props} {...changes} />);
  return { screen, fireEvent, act, update };
}

test('with no key the map is never mounted, and a panel gives places and distances', () => {
  const onPinPress = jest.fn();
  const { screen, fireEvent } = show({ pins: [customer, technician], onPinPress }, false);

  expect(screen.queryByTestId('native-map')).toBeNull();
  for (const text of [customer.title, '48.12000, 11.50000', '2.2 km away', technician.caption!]) {
    expect(screen.getByText(text)).toBeTruthy();
  }
  fireEvent.press(screen.getByTestId('technician-a'));
  expect(onPinPress).toHaveBeenCalledWith('a');
});

test("with a key, Google's map opens on the pins, with the accuracy and the trail's gaps", () => {
  const { screen } = show({ pins: [customer, technician], trail });
  expect(screen.getByTestId('native-map').props).toMatchObject({
    provider: 'google',
    initialCamera: { center: { latitude: expect.closeTo(48.11, 3) }, zoom: 14 },
  });
  expect(screen.UNSAFE_getByType('Circle' as never).props.radius).toBe(400);
  const lines = screen.UNSAFE_getAllByType('Polyline' as never);
  expect(lines.map(({ props }) => props.lineDashPattern?.[0])).toEqual([
    undefined,
    isIos ? expect.closeTo(14.9, 1) : 12,
  ]);
});

test('a refresh moves the pin and greys it, and neither remounts it nor moves the view', () => {
  const { screen, update } = show({ pins: [technician] });
  const marker = screen.getByTestId('technician-a');
  const picture = () => (isIos ? marker.props.icon : marker.props.image);
  const liveImage = picture();
  update({ pins: [{ ...moved, isStale: true }] });

  expect(screen.getByTestId('technician-a')).toBe(marker);
  expect(marker.props).toMatchObject({
    coordinate: { latitude: 48.105 },
    tracksViewChanges: false,
  });
  expect(picture()).not.toEqual(liveImage);
  expect(marker.props.pinColor).toBeUndefined();
  expect(mockNativeMap.animateCamera).not.toHaveBeenCalled();
});

test('the view fits when pins first appear, on a new filter and on request', async () => {
  const { screen, fireEvent, act, update } = show({ pins: [] });
  update({ pins: [technician] });
  update({ pins: [moved], fitKey: 'a' });
  update({ pins: [customer], fitKey: 'a' });
  fireEvent.press(screen.getByRole('button', { name: 'Fit all' }));
  expect(mockNativeMap.animateCamera.mock.calls.map(([{ center }]) => center.latitude)).toEqual(
    [48.1, 48.105, 48.12].map((lat) => expect.closeTo(lat, 6)),
  );

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Zoom out' })));
  expect(mockNativeMap.animateCamera).toHaveBeenLastCalledWith({ zoom: 11 });
});

test('a tap or a drag places the pin, and a tap on the pin itself does not', () => {
  const onPlace = jest.fn();
  const { screen, fireEvent } = show({ pins: [customer], onPlace });
  const at = (latitude: number, action?: string) => ({
    nativeEvent: { coordinate: { latitude, longitude: 2 }, action },
  });
  fireEvent(screen.getByTestId('native-map'), 'press', at(1));
  fireEvent(screen.getByTestId('native-map'), 'press', at(2, 'marker-press'));
  fireEvent(screen.getByTestId('customer'), 'dragEnd', at(3));

  expect(screen.getByTestId('customer').props.draggable).toBe(true);
  expect(onPlace.mock.calls).toEqual([[{ lat: 1, lon: 2 }], [{ lat: 3, lon: 2 }]]);
});
