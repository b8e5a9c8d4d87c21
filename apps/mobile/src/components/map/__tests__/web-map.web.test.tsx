import { GoogleMap, installGoogleMaps } from '../../../../testing/google-maps';
import { customer, moved, SIZE, technician, trail } from '../../../../testing/map-sample';
import type { MapViewProps } from '../types';

jest.mock('../../icon', () => ({ Icon: () => null }));

// jsdom lays nothing out.
Object.defineProperties(HTMLElement.prototype, {
  offsetWidth: { value: SIZE.width },
  offsetHeight: { value: SIZE.height },
});
class ResizeObserver {
  constructor(private readonly report: (entries: object[]) => void) {}
  observe = (target: Element) => this.report([{ target }]);
  unobserve() {}
  disconnect() {}
}

const find = (testID: string) => document.querySelector<HTMLElement>(`[data-testid="${testID}"]`);
const placeOf = (testID: string) => find(testID)!.style.transform;
const grid = () => document.querySelector('.pigeon-tiles');
const googleScript = () => document.querySelector<HTMLScriptElement>('script[src]');

let unmount: () => void;

async function show(googleMapsWebKey: string | null, props: Omit<MapViewProps, 'label'>) {
  const fetch = async () => ({ json: async () => ({ googleMapsWebKey, sentryDsn: null }) });
  Object.assign(window, { fetch, ResizeObserver, IS_REACT_ACT_ENVIRONMENT: true });
  const { act } = require('react');
  const { MapView } = require('..');
  const root = require('react-dom/client').createRoot(
    document.body.appendChild(document.createElement('div')),
  );
  unmount = () => act(() => root.unmount());

  async function after(action: () => unknown) {
    await act(async () => void action());
    for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(400));
  }
  const update = (changes: Partial<MapViewProps> = {}) =>
    after(() => root.render(<MapView label="Map" {...props} {...changes} />));
  await update();
  return { after, update };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetModules();
  // The loader remarks on finding the stand-in already there.
  jest.spyOn(console, 'info').mockImplementation(() => undefined);
  Object.assign(window, { google: undefined });
});

afterEach(() => {
  unmount();
  googleScript()?.remove();
});

test('with no key the grid draws pins, accuracy and gaps, and loads nothing', async () => {
  const onPinPress = jest.fn();
  await show(null, { pins: [customer, technician], trail, onPinPress });

  expect(grid()).not.toBeNull();
  expect(document.querySelector('img, script, iframe, [href], [style*="url("]')).toBeNull();
  expect(document.querySelectorAll('circle')).toHaveLength(1);
  expect(document.querySelector('[stroke-dasharray]')!.getAttribute('d')).toMatch(/^M[^M]+$/);
  expect(find('customer')!.textContent).toBe('Corner <b>Alterations</b>');
  expect(find('technician-a')!.tagName).toBe('BUTTON');
  find('technician-a')!.click();
  expect(onPinPress).toHaveBeenCalledWith('a');
});

test('the labels of two close pins point away from each other', async () => {
  const { update } = await show(null, { pins: [customer] });
  const isAbove = (testID: string) => (find(testID)!.lastChild as HTMLElement).style.bottom !== '';
  for (const lat of [48.1195, 48.12, 48.1205]) {
    await update({ pins: [customer, { ...technician, position: { lat, lon: 11.5 } }] });
    expect([isAbove('technician-a'), isAbove('customer')]).toEqual([lat >= 48.12, lat < 48.12]);
  }
});

test.each([
  ['the grid', null],
  ["Google's map", 'key'],
])('on %s a refresh moves a pin, not the view, until "Fit all"', async (_name, key) => {
  installGoogleMaps();
  const { after, update } = await show(key, { pins: [customer, technician] });
  expect(find('google-map') === null).toBe(key === null);
  const pin = find('technician-a');
  const before = [placeOf('customer'), placeOf('technician-a')];

  await update({ pins: [customer, moved] });
  expect(find('technician-a')).toBe(pin);
  expect(placeOf('customer')).toBe(before[0]);
  expect(placeOf('technician-a')).not.toBe(before[1]);

  await after(() => document.querySelector<HTMLElement>('[aria-label="Fit all"]')!.click());
  expect(placeOf('customer')).not.toBe(before[0]);
});

test("on Google's map the pins follow a pan, and a tap places one", async () => {
  installGoogleMaps();
  const onPlace = jest.fn();
  const { after } = await show('key', { pins: [customer, technician], onPlace });
  expect(grid()).toBeNull();

  await after(() => GoogleMap.latest!.moveCamera({ center: { lat: 48.1, lng: 11.5 } }));
  expect(placeOf('technician-a')).toBe('translate(200.0px, 300.0px)');
  GoogleMap.latest!.click({ lat: 1, lng: 2 });
  expect(onPlace).toHaveBeenCalledWith({ lat: 1, lon: 2 });
});

test('when Google refuses the key, the grid takes over with the same pins', async () => {
  installGoogleMaps();
  const { after } = await show('key', { pins: [technician] });
  await after(() => (window as never as { gm_authFailure(): void }).gm_authFailure());

  expect(find('google-map')).toBeNull();
  expect(grid()).not.toBeNull();
  expect(find('technician-a')).not.toBeNull();
});

test("while Google's script hangs, and after it fails, the grid shows", async () => {
  const complaint = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { after, update } = await show('key', { pins: [technician] });
  expect(googleScript()!.src).toMatch(/^https:\/\/maps\.googleapis\.com\/.*key=key/);
  expect(googleScript()!.src).not.toMatch(/places|geocod|routes/);
  expect(grid()).not.toBeNull();

  await after(() => googleScript()!.dispatchEvent(new Event('error')));
  await update({ pins: [moved] });
  expect(document.querySelectorAll('script')).toHaveLength(1);
  expect(complaint.mock.lastCall![0]).toMatch(/failed to load/);
  expect(grid()).not.toBeNull();
  expect(find('technician-a')).not.toBeNull();
  complaint.mockRestore();
});
