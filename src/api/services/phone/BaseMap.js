// The map has no children: native markers are slow and unreliable, so the app's overlay draws everything.
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';
import { cameraOfRegion, MAX_ZOOM, MIN_ZOOM, regionOfCamera } from '../../../../rules/map/camera.js';
import { googleMapStyle } from './googleMapStyle.js';

const IS_ANDROID = Platform.OS === 'android';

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

/** One native map, which opens at `getCamera()`. Its ref's `send` says whether the map could take the command. */
function NativeMap({ ref, getCamera, size, colors, onMove, onSettle, onPress }) {
  const map = useRef(null);
  const move = useRef({ region: null, frame: null });
  const isReady = useRef(!IS_ANDROID);
  const [initialCamera] = useState(getCamera);
  const style = useMemo(() => googleMapStyle(colors), [colors]);
  const provider = chooseProvider();

  function send(command, camera) {
    if (isReady.current) provider[command](map.current, camera, size);
    return isReady.current;
  }
  useImperativeHandle(ref, () => ({ send }));

  // Android says so again if it makes the map anew, and has then lost any command sent meanwhile.
  function handleReady() {
    isReady.current = true;
    if (IS_ANDROID) send('jump', getCamera());
  }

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
      onMapReady={handleReady}
      // A map that is not laid out yet reports an empty region.
      onRegionChange={(region) => region.latitudeDelta > 0 && handleMove(region)}
      onRegionChangeComplete={(region) => region.latitudeDelta > 0 && handleSettle(region)}
      onPress={handlePress}
      onPoiClick={handlePress}
    />
  );
}

/**
 * A base map reports `onMove(camera)` at most once a frame, `onSettle(camera)` and `onPress({lat, lon})`.
 * Its ref obeys `glideTo(camera)` and `jumpTo(camera)`. It is `covered` while another screen hides all of it.
 */
export function BaseMap({ ref, initialCamera, covered, onMove, onSettle, ...mapProps }) {
  const nativeMap = useRef(null);
  const current = useRef({ camera: initialCamera, moving: false });
  const [generation, setGeneration] = useState(0);
  // Android detaches a covered map. On its return it makes a new Google map, and never frees the old one.
  const isMounted = !(IS_ANDROID && covered);

  function handleMove(camera) {
    current.current = { camera, moving: true };
    onMove(camera);
  }

  function handleSettle(camera) {
    current.current = { camera, moving: false };
    onSettle(camera);
  }

  const obey = (command) => (camera) => {
    current.current.camera = camera;
    if (nativeMap.current?.send(command, camera)) return;
    // A map that is still starting would show its old place first, so one that opens here replaces it.
    setGeneration((count) => count + 1);
    handleSettle(camera);
  };
  useImperativeHandle(ref, () => ({ glideTo: obey('glide'), jumpTo: obey('jump') }));

  const endGesture = useEffectEvent(() => current.current.moving && handleSettle(current.current.camera));
  useEffect(() => {
    if (!isMounted) endGesture();
  }, [isMounted]);

  if (!isMounted) return null;
  return (
    <NativeMap
      key={generation}
      ref={nativeMap}
      getCamera={() => current.current.camera}
      onMove={handleMove}
      onSettle={handleSettle}
      {...mapProps}
    />
  );
}

/** The strip along the bottom that holds the provider's logo, which nothing may cover. */
BaseMap.logoHeight = 32;
