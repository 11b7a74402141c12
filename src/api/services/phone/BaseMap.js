// The map has no children: native markers are slow and unreliable, so the app's overlay draws everything.
import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';
import { cameraOfRegion, MAX_ZOOM, MIN_ZOOM, regionOfCamera } from '../../../../rules/map/camera.js';
import { googleMapStyle } from './googleMapStyle.js';
import { useMapReady } from './useMapReady.js';

// Android reads pitch and heading without checking that they are there.
const googleCamera = ({ lat, lon, zoom }) => ({
  center: { latitude: lat, longitude: lon },
  zoom,
  pitch: 0,
  heading: 0,
});

const GOOGLE = {
  props: (camera) => ({
    provider: PROVIDER_GOOGLE,
    initialCamera: googleCamera(camera),
    minZoomLevel: MIN_ZOOM,
    maxZoomLevel: MAX_ZOOM,
    // Android fixes this at creation, so the dark map comes from the style alone.
    userInterfaceStyle: 'light',
  }),
  glide: (map, camera) => map.animateCamera(googleCamera(camera)),
  jump: (map, camera) => map.setCamera(googleCamera(camera)),
};

// An iOS build without a key has no Google map in it, and Apple's camera has no zoom.
const APPLE = {
  props: (camera, size) => ({ provider: PROVIDER_DEFAULT, initialRegion: regionOfCamera(camera, size) }),
  glide: (map, camera, size) => map.animateToRegion(regionOfCamera(camera, size)),
  jump: (map, camera, size) => map.animateToRegion(regionOfCamera(camera, size), 0),
};

const chooseProvider = () =>
  Platform.OS === 'ios' && !Constants.expoConfig.extra.hasGoogleMapsKey.ios ? APPLE : GOOGLE;

/**
 * A base map reports `onMove(camera)` at most once a frame, `onSettle(camera)` and `onPress({lat, lon})`.
 * Its ref obeys `glideTo(camera)` and `jumpTo(camera)`.
 */
export function BaseMap({ ref, initialCamera, size, colors, onMove, onSettle, onPress }) {
  const map = useRef(null);
  const move = useRef({ region: null, frame: null });
  const style = useMemo(() => googleMapStyle(colors), [colors]);
  const provider = chooseProvider();
  const { whenReady, onReady } = useMapReady();

  useImperativeHandle(ref, () => ({
    glideTo: (camera) => whenReady(() => provider.glide(map.current, camera, size)),
    jumpTo: (camera) => whenReady(() => provider.jump(map.current, camera, size)),
  }));

  function dropPendingMove() {
    cancelAnimationFrame(move.current.frame);
    move.current.frame = null;
  }
  useEffect(() => dropPendingMove, []);

  // iOS queues every move, so only the newest of each frame is passed on.
  function handleMove(region) {
    move.current.region = region;
    move.current.frame ??= requestAnimationFrame(() => {
      move.current.frame = null;
      onMove(cameraOfRegion(move.current.region, size.width));
    });
  }

  function handleSettle(region) {
    dropPendingMove();
    onSettle(cameraOfRegion(region, size.width));
  }

  function handlePress({ nativeEvent: { coordinate } }) {
    onPress({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      ref={map}
      testID="base-map"
      style={StyleSheet.absoluteFill}
      {...provider.props(initialCamera, size)}
      customMapStyle={style}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      showsPointsOfInterests={false}
      onMapReady={onReady}
      // A map that is not laid out yet reports an empty region.
      onRegionChange={(region) => region.latitudeDelta > 0 && handleMove(region)}
      onRegionChangeComplete={(region) => region.latitudeDelta > 0 && handleSettle(region)}
      onPress={handlePress}
      onPoiClick={handlePress}
    />
  );
}

/** The strip along the bottom that holds the provider's logo, which nothing may cover. */
BaseMap.logoHeight = 32;
