import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { LAST_STEP } from '../../../rules/map/week.js';
import { SECOND } from '../../../rules/time.js';

const createPlayer = () =>
  createStore((set) => ({
    step: 0,
    playing: false,
    stepsPerSecond: 4,
    play: () => set(({ step }) => ({ playing: true, step: step === LAST_STEP ? 0 : step })),
    pause: () => set({ playing: false }),
    seek: (step) => set({ step: Math.max(0, Math.min(LAST_STEP, Math.round(step))), playing: false }),
    setSpeed: (stepsPerSecond) => set({ stepsPerSecond }),
  }));

/** Advances by the clock, a step a frame at most, so that a late frame is made up without skipping an hour. */
function run(player) {
  let owed = 0;
  let lastTime = null;
  let frame = requestAnimationFrame(function advance(time) {
    const { step, playing, stepsPerSecond } = player.getState();
    owed += ((time - (lastTime ?? time)) / SECOND) * stepsPerSecond;
    lastTime = time;
    frame = requestAnimationFrame(advance);
    if (owed < 1 || !playing) return;
    owed -= 1;
    player.setState({ step: step + 1, playing: step + 1 < LAST_STEP });
  });
  return () => cancelAnimationFrame(frame);
}

/**
 * The place in the week, as a store, so that a step renders only what shows it. Play ends when the tab is
 * left, and waits in place while the week in view is loading.
 */
export function usePlayer({ visible, playable }) {
  const [player] = useState(createPlayer);
  const playing = useStore(player, (state) => state.playing);

  useEffect(() => {
    if (!visible) player.getState().pause();
  }, [player, visible]);

  useEffect(() => (playing && playable ? run(player) : undefined), [player, playing, playable]);

  return player;
}
