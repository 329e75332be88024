import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DisplayProvider } from '@/context/DisplayContext';
import { PartsContext } from '@/context/PartsContext';
import { PhoneMap } from '@/platform/PhoneMap';
import { bboxSeen, clearPart } from '@/utils/viewpoint';

// The library cannot be loaded without its native half.
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const native = (commands) => {
    class Native extends Component {
      render = () => this.props.children ?? null;
    }
    Object.assign(Native.prototype, commands);
    return Native;
  };
  return {
    __esModule: true,
    default: native({ animateToRegion: jest.fn(), animateCamera: jest.fn(), setCamera: jest.fn() }),
    Marker: native({ redraw: jest.fn() }),
    Circle: native({}),
  };
});

const { animateToRegion, animateCamera, setCamera } = MapView.prototype;
const { redraw } = Marker.prototype;
const APPLE = Platform.OS === 'ios';
const TOKYO = { lat: 35.69, lng: 139.7, zoom: 15 };
const FRAME = { width: 390, height: 844, top: 190, bottom: 112 };
const PARTS = { keyValues: { getItem: () => null } };

const Surroundings = ({ children }) => (
  <PartsContext value={PARTS}>
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <DisplayProvider>{children}</DisplayProvider>
    </SafeAreaInsetsContext>
  </PartsContext>
);

const propsOf = (type) => screen.UNSAFE_getByType(type).props;
const at = (latitude, longitude, more = {}) => ({
  nativeEvent: { coordinate: { latitude, longitude }, ...more },
});

/** The longitude and duration of each move: Apple's map is given regions, and Google's cameras. */
const moves = () =>
  APPLE
    ? animateToRegion.mock.calls.map(([region, duration]) => [region.longitude, duration])
    : [...setCamera.mock.calls, ...animateCamera.mock.calls].map(([{ center }, glide]) => [
        center.longitude,
        glide?.duration ?? 0,
      ]);

function comeToRest(viewpoint) {
  const [west, south, east, north] = bboxSeen(viewpoint, clearPart(FRAME));
  const middle = { latitude: APPLE ? viewpoint.lat : (south + north) / 2, longitude: viewpoint.lng };
  const region = { ...middle, latitudeDelta: north - south, longitudeDelta: east - west };
  act(() => propsOf(MapView).onRegionChangeComplete(region));
}

function showMap(given = {}) {
  const props = {
    label: 'Map',
    frame: FRAME,
    viewpoint: TOKYO,
    onMove: jest.fn(),
    marks: [],
    rings: [],
    ...given,
  };
  render(<PhoneMap {...props} />, { wrapper: Surroundings });
  return { ...props, change: (change) => screen.rerender(<PhoneMap {...props} {...change} />) };
}

beforeEach(() => jest.clearAllMocks());

test('the map starts at the viewpoint and its scale, and the logo stays clear of the controls', () => {
  showMap();
  const center = { latitude: 35.69, longitude: 139.7 };
  const longitudeDelta = expect.closeTo((390 * 360) / (256 * 2 ** 15), 4);
  expect(propsOf(MapView)).toMatchObject(
    APPLE
      ? { initialRegion: { ...center, longitudeDelta }, mapPadding: { top: 143, bottom: 78 } }
      : { initialCamera: { center, zoom: 15 }, mapPadding: { top: 190, bottom: 112 } },
  );
});

test('a move that is asked for before the map is ready is made once it is, and is not reported back', () => {
  const { change, onMove } = showMap();
  const nation = { lat: 34, lng: 134.4, zoom: 4.5 };
  change({ viewpoint: nation });
  comeToRest(TOKYO);
  expect(moves()).toEqual([]);

  act(() => propsOf(MapView).onMapReady());
  expect(moves()).toEqual([[134.4, 0]]);
  comeToRest(nation);
  expect(onMove).not.toHaveBeenCalled();
});

test('a pan is reported, and handing it back does not move the map again', () => {
  const { change, onMove } = showMap();
  act(() => propsOf(MapView).onMapReady());
  comeToRest({ ...TOKYO, lng: 139.8 });
  expect(onMove).toHaveBeenCalledWith({ ...TOKYO, lng: 139.8 });

  change({ viewpoint: { ...TOKYO, lng: 139.8 } });
  expect(moves()).toHaveLength(1);
  change({ viewpoint: TOKYO });
  expect(moves().slice(1)).toEqual([[139.7, 400]]);
});

test('a pin stands on its tip, and Android pictures it anew only when its look changes', () => {
  const pin = (type) => ({ ...TOKYO, key: 'a', label: 'A post', look: { kind: 'post', type } });
  const { change } = showMap({ marks: [pin('sign')] });
  const [holder] = screen.UNSAFE_getAllByProps({ collapsable: false });
  fireEvent(holder, 'layout', { nativeEvent: { layout: { width: 44, height: 44 } } });
  expect(propsOf(Marker)).toMatchObject({
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -22 },
    tracksViewChanges: false,
  });
  expect(screen.getByRole('img', { name: 'A post' })).toBeOnTheScreen();

  change({ marks: [pin('sign')] });
  expect(redraw).toHaveBeenCalledTimes(APPLE ? 0 : 1);
  change({ marks: [pin('damage')] });
  expect(redraw).toHaveBeenCalledTimes(APPLE ? 0 : 2);
});

test('circles are drawn in metres, and taps and drags arrive as points', () => {
  const mark = {
    ...TOKYO,
    key: 'a',
    label: 'Pin',
    look: { kind: 'chosen' },
    onPress: jest.fn(),
    onDrop: jest.fn(),
  };
  const ring = { ...TOKYO, key: 'r', radiusMetres: 300, fill: 'orange', stroke: 'brown' };
  const { onPress } = showMap({ marks: [mark], rings: [ring], onPress: jest.fn() });
  expect(propsOf(Circle)).toMatchObject({ center: { latitude: 35.69, longitude: 139.7 }, radius: 300 });

  propsOf(Marker).onPress(at(35.69, 139.7));
  propsOf(MapView).onPress(at(35.69, 139.7, { action: 'marker-press' }));
  propsOf(MapView).onPress(at(35, 139));
  propsOf(Marker).onDragEnd(at(36, 140));
  expect(mark.onPress).toHaveBeenCalledTimes(1);
  expect(onPress.mock.calls).toEqual([[{ lat: 35, lng: 139 }]]);
  expect(mark.onDrop).toHaveBeenCalledWith({ lat: 36, lng: 140 });
});
