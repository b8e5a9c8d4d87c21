import { GoogleMap, installGoogleMaps } from '../../../../testing/google-maps';
import { customer, moved, SIZE, technician, trail } from '../../../../testing/map-sample';
import type { MapViewProps } from '../types';

jest.mock('../../icon', () => ({ Icon: () => null }));
jest.mock('../../sheets/sheet', () => ({ Sheet: 'section' }));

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
const placeOf = (testID: string) => find(testID)!.parentElement!.style.transform;
const isInView = (testID: string) => {
  const [x, y] = placeOf(testID)
    .match(/-?[\d.]+/g)!
    .map(Number);
  return x! > 0 && y! > 0 && x! < SIZE.width && y! < SIZE.height;
};
const control = (name: string) => document.querySelector<HTMLElement>(`[aria-label="${name}"]`)!;
const grid = () => document.querySelector('.pigeon-tiles');
const googleScript = () => document.querySelector<HTMLScriptElement>('script[src]');

let unmount: () => void;

async function show(googleMapsWebKey: string | null, props: Omit<MapViewProps, 'label'>) {
  const fetch = async () => ({ json: async () => ({ googleMapsWebKey, sentryDsn: null }) });
  const matchMedia = () => ({ matches: false, addListener() {} });
  Object.assign(window, { fetch, matchMedia, ResizeObserver, IS_REACT_ACT_ENVIRONMENT: true });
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
  const render = (changes: Partial<MapViewProps>) =>
    act(async () => root.render(<MapView label="Map" {...props} {...changes} />));
  return { after, update, render };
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
  expect(document.querySelectorAll('[data-testid=accuracy]')).toHaveLength(1);
  expect(find('line-gap')!.getAttribute('d')).toMatch(/^M[^M]+$/);
  expect(find('customer')!.textContent).toBe('Corner <b>Alterations</b>');
  expect(document.body.textContent).toContain('Streets need a map key');
  expect(find('technician-a')!.tagName).toBe('BUTTON');
  find('technician-a')!.click();
  expect(onPinPress).toHaveBeenCalledWith('a');
});

test('technicians at one place are counted, and each keeps their test id and time', async () => {
  const onPinPress = jest.fn();
  const crew = [...'abcde'].map((id) => ({
    ...technician,
    id,
    testID: `technician-${id}`,
    title: id,
  }));
  const { after } = await show(null, { pins: crew, onPinPress });
  for (const { testID } of crew)
    expect(document.querySelectorAll(`[data-testid="${testID}"]`)).toHaveLength(1);
  expect(find('technician-c')!.textContent).toBe('clast seen just now');

  await after(() => find('technician-e')!.click());
  const choices = document.querySelectorAll<HTMLElement>('section button');
  expect(choices).toHaveLength(5);
  await after(() => choices[4]!.click());
  expect(onPinPress.mock.calls).toEqual([['e']]);
});

test.each([
  ['the grid', null],
  ["Google's map", 'key'],
])('on %s the view moves only to keep a pin in sight, and not after a zoom', async (_name, key) => {
  installGoogleMaps();
  const { after, update } = await show(key, { pins: [customer, technician] });
  expect(find('google-map') === null).toBe(key === null);
  const pin = find('technician-a');
  const before = [placeOf('customer'), placeOf('technician-a')];

  await update({ pins: [customer, moved] });
  expect(find('technician-a')).toBe(pin);
  expect(placeOf('customer')).toBe(before[0]);
  expect(placeOf('technician-a')).not.toBe(before[1]);

  const at = (lat: number) => ({
    pins: [customer, { ...technician, position: { lat, lon: 11.5 } }],
  });
  await update(at(48));
  expect(isInView('technician-a')).toBe(true);
  await after(() => control('Zoom out').click());
  await update(at(47));
  expect(isInView('technician-a')).toBe(false);
  await after(() => control('Fit all').click());
  expect(isInView('technician-a')).toBe(true);
});

test('a new pin is in view at once, with no animation', async () => {
  const { render } = await show(null, { pins: [customer] });
  await render({ pins: [customer, technician] });
  expect(isInView('technician-a')).toBe(true);
});

test("on Google's map a pan ends following, a tap places the pin, and a double click does not", async () => {
  installGoogleMaps();
  const [onPlace, onTilesChange] = [jest.fn(), jest.fn()];
  const { after } = await show('key', { pins: [customer, technician], onPlace, onTilesChange });
  const google = GoogleMap.latest!;
  expect(grid()).toBeNull();
  expect(document.body.textContent).not.toContain('Streets');
  await after(google.loadTiles);
  expect(onTilesChange).toHaveBeenLastCalledWith(true);

  await after(() => {
    find('google-map')!.dispatchEvent(new Event('pointerdown', { bubbles: true }));
    google.moveCamera({ center: { lat: 48.1, lng: 11.5 } });
  });
  expect(placeOf('technician-a')).toBe('translateX(200px) translateY(300px)');
  expect(control('Fit all').getAttribute('aria-pressed')).toBe('false');

  await after(() => [1, 2].map(() => google.click({ lat: 3, lng: 4 })));
  await after(() => google.click({ lat: 1, lng: 2 }));
  expect(onPlace.mock.calls).toEqual([[{ lat: 1, lon: 2 }]]);
});

test("on Google's map a pin leaves gestures to the map but opens on a click, and the logo stays clear", async () => {
  installGoogleMaps();
  const onPinPress = jest.fn();
  const { after } = await show('key', { pins: [customer, technician], onPinPress });
  expect(getComputedStyle(find('technician-a')!).pointerEvents).toBe('none');
  expect(find('technician-a')!.closest<HTMLElement>('.pigeon-drag-block')!.style.bottom).toBe(
    '36px',
  );
  const { lat, lon } = technician.position;
  await after(() => [lat + 0.01, lat].map((at) => GoogleMap.latest!.click({ lat: at, lng: lon })));
  expect(onPinPress.mock.calls).toEqual([['a']]);
});

test('when Google refuses the key, the grid takes over with the same pins', async () => {
  installGoogleMaps();
  const { after } = await show('key', { pins: [technician] });
  await after(() => (window as never as { gm_authFailure(): void }).gm_authFailure());

  expect(find('google-map')).toBeNull();
  expect(document.body.textContent).toContain('Streets did not load');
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
