// A stand-in for Google's script, written from @types/google.maps. It shows that the app handles
// the map's events, not that Google sends them.

type Literal = { lat: number; lng: number };
type Listener = (event: object) => void;

const latLng = (at: Literal) => ({ lat: () => at.lat, lng: () => at.lng, toJSON: () => at });

export class GoogleMap {
  static latest: GoogleMap | undefined;
  private readonly listeners = new Set<[string, Listener]>();

  constructor(
    private readonly element: HTMLElement,
    public options: { center: Literal; zoom: number },
  ) {
    GoogleMap.latest = this;
    element.dataset.testid = 'google-map';
  }

  addListener(name: string, listener: Listener) {
    const entry: [string, Listener] = [name, listener];
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  private emit(name: string, event = {}) {
    for (const [wanted, listener] of [...this.listeners]) if (wanted === name) listener(event);
  }

  moveCamera(camera: object) {
    Object.assign(this.options, camera);
    this.emit('bounds_changed');
  }

  click = (at: Literal) => this.emit('click', { latLng: latLng(at), stop() {} });
  loadTiles = () => this.emit('tilesloaded');
  setOptions = (options: object) => Object.assign(this.options, options);
  getDiv = () => this.element;
  getCenter = () => latLng(this.options.center);
  getZoom = () => this.options.zoom;
  getHeading = () => 0;
  getTilt = () => 0;
  getBounds = () => ({ toJSON: () => ({}) });
}

export function installGoogleMaps() {
  const maps = {
    Map: GoogleMap,
    importLibrary: async () => ({}),
    Settings: { getInstance: () => ({}) },
    event: {
      addListener: (map: GoogleMap, name: string, listener: Listener) =>
        map.addListener(name, listener),
      clearInstanceListeners() {},
    },
  };
  Object.assign(window, { google: { maps } });
}
