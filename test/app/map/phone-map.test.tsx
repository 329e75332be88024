import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DisplayProvider } from '@/context/DisplayContext';
import { PartsContext } from '@/context/PartsContext';
import { PhoneMap } from '@/platform/PhoneMap';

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
    default: native({ animateToRegion: jest.fn() }),
    Marker: native({ redraw: jest.fn() }),
    Circle: native({}),
  };
});

const { animateToRegion } = MapView.prototype;
const { redraw } = Marker.prototype;
const APPLE = Platform.OS === 'ios';
const TOKYO = { lat: 35.69, lng: 139.7, zoom: 15 };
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

function showMap(given = {}) {
  const frame = { width: 390, height: 844, top: 190, bottom: 112 };
  const props = { label: 'Map', frame, viewpoint: TOKYO, onMove: jest.fn(), marks: [], rings: [], ...given };
  render(<PhoneMap {...props} />, { wrapper: Surroundings });
  return { ...props, change: (change) => screen.rerender(<PhoneMap {...props} {...change} />) };
}

beforeEach(() => jest.clearAllMocks());

test('a viewpoint becomes a region of the same scale, and the logo stays clear of the controls', () => {
  showMap();
  const { initialRegion, mapPadding } = propsOf(MapView);
  expect(initialRegion.latitude).toBeCloseTo(35.69, 4);
  expect(initialRegion.longitudeDelta).toBeCloseTo((390 * 360) / (256 * 2 ** 15), 4);
  expect(mapPadding).toMatchObject(APPLE ? { top: 143, bottom: 78 } : { top: 190, bottom: 112 });
});

test('a move that is asked for before the map is ready is made once it is, and is not reported back', () => {
  const { change, onMove } = showMap();
  change({ viewpoint: { lat: 34, lng: 134.4, zoom: 4.5 } });
  act(() => propsOf(MapView).onRegionChangeComplete(propsOf(MapView).initialRegion));
  expect(animateToRegion).not.toHaveBeenCalled();

  act(() => propsOf(MapView).onMapReady());
  const [region, duration] = animateToRegion.mock.lastCall;
  expect([region.longitude, duration]).toEqual([134.4, 0]);
  act(() => propsOf(MapView).onRegionChangeComplete(region));
  expect(onMove).not.toHaveBeenCalled();
});

test('a pan is reported, and handing it back does not move the map again', () => {
  const { change, onMove } = showMap();
  act(() => propsOf(MapView).onMapReady());
  act(() => propsOf(MapView).onRegionChangeComplete({ ...propsOf(MapView).initialRegion, longitude: 139.8 }));
  expect(onMove).toHaveBeenCalledWith({ ...TOKYO, lng: 139.8 });

  change({ viewpoint: { ...TOKYO, lng: 139.8 } });
  expect(animateToRegion).toHaveBeenCalledTimes(1);
  change({ viewpoint: TOKYO });
  expect(animateToRegion).toHaveBeenCalledTimes(2);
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
    accessibilityLabel: 'A post',
  });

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
