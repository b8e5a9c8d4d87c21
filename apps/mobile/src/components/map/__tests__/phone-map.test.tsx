import type * as Testing from '@testing-library/react-native/pure';
import { statusTones } from '@/theme';
import { customer, moved, SIZE, technician, trail } from '../../../../testing/map-sample';
import { NativeMap, patternOf, reactNativeMaps } from '../../../../testing/native-map';
import { isIos, phone } from '../../../../testing/phone';
import type { MapViewProps } from '../types';

jest.mock('../../icon', () => ({ Icon: () => null }));
jest.mock('../../sheets/sheet', () => ({ Sheet: 'Sheet' }));
jest.doMock('react-native-maps', () => reactNativeMaps);

const latLng = (latitude: number, longitude = 11.5) => ({ latitude, longitude });

function show(props: Omit<MapViewProps, 'label'>, { hasKey = true, isReady = true } = {}) {
  // The other platform's key is always set, and must not count.
  phone.buildSettings = { hasMapKey: { ios: !isIos || hasKey, android: isIos || hasKey } };
  NativeMap.size = SIZE;
  const { render, fireEvent, act }: typeof Testing = require('@testing-library/react-native/pure');
  const { NavigationContext } = require('@react-navigation/native');
  const { StyleSheet } = require('react-native');
  const { MapView } = require('..');

  let isFocused = true;
  const listeners = new Set<() => void>();
  const navigation = {
    isFocused: () => isFocused,
    addListener(_event: string, listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const tree = (changes = {}) => (
    <NavigationContext value={navigation}>
      <MapView label="Map" {...props} {...changes} />
    </NavigationContext>
  );
  const screen = render(tree());
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: SIZE } });
  const becomeReady = () => act(() => NativeMap.mounted?.becomeReady());
  if (isReady) becomeReady();

  const lines = () =>
    NativeMap.mounted!.commit(
      screen.UNSAFE_queryAllByType('Polyline' as never).map((line) => line.props as never),
    );
  const stylesIn = (element: ReturnType<typeof screen.getByTestId>) =>
    element.findAll(() => true).map((part) => StyleSheet.flatten(part.props.style) ?? {});
  return {
    screen,
    fireEvent,
    act,
    becomeReady,
    lines,
    update: (changes: Partial<MapViewProps>) => screen.rerender(tree(changes)),
    borderColors: (testID: string) =>
      stylesIn(screen.getByTestId(testID)).map((style) => style.borderColor),
    pointOf(testID: string) {
      let place = screen.getByTestId(testID);
      while (!StyleSheet.flatten(place.props.style)?.transform) place = place.parent!;
      const [{ translateX }, { translateY }] = StyleSheet.flatten(place.props.style).transform;
      return [Math.round(translateX), Math.round(translateY)];
    },
    setFocused(value: boolean) {
      isFocused = value;
      act(() => listeners.forEach((listener) => listener()));
      if (value) becomeReady();
      else NativeMap.mounted?.detach();
    },
  };
}

test('with no key the map is never mounted, and a panel gives places and distances', () => {
  const onPinPress = jest.fn();
  const second = { ...customer, id: 'second', choice: { title: 'Second task', detail: '' } };
  const pins = [customer, second, technician];
  const { screen, fireEvent } = show({ pins, onPinPress }, { hasKey: false });

  expect(screen.queryByTestId('native-map')).toBeNull();
  for (const text of [customer.title, '48.12000, 11.50000', '2.2 km away', technician.caption!]) {
    expect(screen.getByText(text)).toBeTruthy();
  }
  fireEvent.press(screen.getByTestId('technician-a'));
  fireEvent.press(screen.getByTestId('customer'));
  fireEvent.press(screen.getByText('Second task'));
  expect(onPinPress.mock.calls).toEqual([['a'], ['second']]);
});

test("with a key, Google's map opens on the pins, with the accuracy and the trail's gaps", () => {
  const onTilesChange = jest.fn();
  const { screen, fireEvent, lines } = show({ pins: [customer, technician], trail, onTilesChange });
  expect(screen.getByTestId('native-map').props).toMatchObject({
    provider: 'google',
    initialCamera: { center: { latitude: expect.closeTo(48.11, 2) }, zoom: 14.25 },
  });
  expect(screen.getAllByTestId('accuracy')).toHaveLength(1);
  const [driven, gap] = lines().map(({ lineDashPattern }) => lineDashPattern);
  expect(driven).toBeUndefined();
  expect(lines().map(patternOf)).toEqual(['solid', 'dashes']);
  // iOS measures in metres, of which the gap has 371, and Android in pixels.
  expect(gap![0]! + gap![1]!).toBeCloseTo(isIos ? 371 / 16 : 20, 0);

  fireEvent(screen.getByTestId('native-map'), 'mapLoaded');
  expect(onTilesChange.mock.calls).toEqual([[true]]);
});

test('each pin carries its time untapped, and turns grey, even if it came before the map was ready', () => {
  const { screen, update, becomeReady, borderColors } = show(
    { pins: [technician] },
    { isReady: false },
  );
  expect(borderColors('technician-a')).toContain(statusTones.en_route.solid);
  becomeReady();
  update({ pins: [{ ...technician, isStale: true, caption: 'last seen 7 min ago' }] });

  expect(screen.getByText('last seen 7 min ago')).toBeTruthy();
  expect(borderColors('technician-a')).toContain(statusTones.cancelled.solid);
  expect(borderColors('technician-a')).not.toContain(statusTones.en_route.solid);
});

test('no line is lost or left behind when lines come before others, go, or the tab is hidden', () => {
  const driving = { ...technician, destinationId: customer.id };
  const { update, lines, setFocused } = show({ pins: [customer, driving] });
  const starts = () =>
    lines()
      .map(({ coordinates }) => coordinates[0]!.longitude)
      .sort();
  expect(starts()).toEqual([11.5]);
  update({ trail });
  expect(starts()).toEqual([11.49, 11.495, 11.5]);
  update({ pins: [customer], trail: trail.slice(1) });
  expect(starts()).toEqual([11.495]);

  setFocused(false);
  expect(NativeMap.mounted).toBeUndefined();
  update({ trail: trail.slice(0, 1) });
  setFocused(true);
  expect(starts()).toEqual([11.49, 11.5]);
});

test('the view follows until a gesture moves it, keeps that view while hidden, and follows again on "Fit all"', () => {
  const map = show({ pins: [] }, { isReady: false });
  const { screen, fireEvent, act, update } = map;
  const latitude = () => NativeMap.mounted!.camera.center.latitude;
  update({ pins: [technician] });
  map.becomeReady();
  expect(latitude()).toBeCloseTo(48.1, 3);
  update({ pins: [moved] });
  expect(latitude()).toBeCloseTo(48.105, 3);

  act(() => NativeMap.mounted!.moveTo({ center: latLng(48.105), zoom: 9 }, true));
  expect(map.pointOf('technician-a')).toEqual([SIZE.width / 2, SIZE.height / 2]);
  const farAway = { ...technician, position: { lat: 50, lon: 11.5 } };
  update({ pins: [farAway] });
  map.setFocused(false);
  map.setFocused(true);
  expect(latitude()).toBeCloseTo(48.105, 3);

  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  expect(NativeMap.mounted!.camera.zoom).toBeCloseTo(8);
  fireEvent.press(screen.getByRole('button', { name: 'Fit all' }));
  expect(latitude()).toBeCloseTo(50, 3);
});

test('pins leave gestures to the map but open on a tap, and cover neither its logo nor the controls', () => {
  const onPinPress = jest.fn();
  const { screen, fireEvent } = show({ pins: [customer, technician], onPinPress });
  const { StyleSheet } = require('react-native');
  const styleOf = (testID: string) => StyleSheet.flatten(screen.getByTestId(testID).props.style);
  // A touch goes to the topmost view that takes it, and never on to that view's sibling.
  expect(styleOf('technician-a').pointerEvents).toBe('none');
  for (const latitude of [48.11, technician.position.lat + 0.0001])
    fireEvent(screen.getByTestId('native-map'), 'press', {
      nativeEvent: { coordinate: latLng(latitude) },
    });
  expect(onPinPress.mock.calls).toEqual([['a']]);

  expect(styleOf('above-logo')).toMatchObject({ bottom: 36, overflow: 'hidden' });
  // Only such a view keeps its children's zIndex to itself (ViewShadowNode.cpp:50).
  const [stack] = screen.UNSAFE_getAllByProps({ collapsable: false });
  expect(stack!.findAllByProps({ testID: 'technician-a' })).not.toEqual([]);
  expect(stack!.findAllByProps({ 'aria-label': 'Zoom in' })).toEqual([]);
});

test('pins stay in place on a view that spans the date line', () => {
  const position = { lat: -16.8, lon: 179.99 };
  const { act, pointOf } = show({ pins: [{ ...technician, position }] });
  act(() => NativeMap.mounted!.moveTo({ center: latLng(-16.8, 179.99), zoom: 10 }, true));
  expect(pointOf('technician-a')).toEqual([SIZE.width / 2, SIZE.height / 2]);
});

test('a tap or a drag places the pin, and a tap from far out only comes closer', () => {
  const onPlace = jest.fn();
  const { screen, fireEvent, act } = show({ pins: [customer], onPlace });
  function tap(latitude: number) {
    fireEvent(screen.getByTestId('native-map'), 'press', {
      nativeEvent: { coordinate: latLng(latitude) },
    });
    act(() => void jest.advanceTimersByTime(500));
  }
  tap(48.121);
  for (const [event, pageY] of [
    ['responderGrant', 300],
    ['responderMove', 200],
    ['responderRelease', 200],
  ] as const)
    fireEvent(screen.getByTestId('customer'), event, { nativeEvent: { pageX: 0, pageY } });
  expect(onPlace.mock.calls).toEqual([
    [{ lat: 48.121, lon: 11.5 }],
    [{ lat: expect.closeTo(48.1214, 4), lon: expect.closeTo(11.5, 5) }],
  ]);

  act(() => NativeMap.mounted!.moveTo({ center: latLng(48), zoom: 8 }, true));
  expect(screen.getByText('Zoom in to place the pin')).toBeTruthy();
  tap(47);
  expect(onPlace).toHaveBeenCalledTimes(2);
  expect(NativeMap.mounted!.camera).toMatchObject({ center: latLng(47), zoom: expect.closeTo(11) });
});
