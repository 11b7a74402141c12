// Makes the browser's Back work like Android's. Left to the router, it resets every screen without a question,
// which loses a half-written entry and reloads the map.
import { router } from 'expo-router';

const openModal = () => document.querySelector('body > :not(#root) [aria-modal]');

function pressBack() {
  if (openModal()) document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  else router.back();
}

/** Call it before the router starts, so that it hears of a step back first. */
export function routeBackButton() {
  const { history, navigation } = window;
  let step = null;

  navigation?.addEventListener('navigate', ({ navigationType, userInitiated, destination }) => {
    const isBack = navigationType === 'traverse' && destination.index === navigation.currentEntry.index - 1;
    if (isBack && userInitiated && destination.sameDocument && router.canGoBack()) step = 'pressed';
  });

  // The step is undone out of the router's hearing, and then taken by the app itself.
  window.addEventListener('popstate', (event) => {
    if (step === null) return;
    event.stopImmediatePropagation();
    if (step === 'pressed') {
      step = 'undoing';
      history.forward();
    } else {
      step = null;
      pressBack();
    }
  });
}
