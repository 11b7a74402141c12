import { useEffect, useState } from 'react';
import { setSwitches, useSwitches } from '../switches.js';
import { askServer } from './askServer.js';

const ASK_EVERY_MS = 700;

function usePushes(token, canArrive) {
  const [pushes, setPushes] = useState([]);
  useEffect(() => {
    if (!token || !canArrive) return undefined;
    const ask = () => askServer(`pushes?${new URLSearchParams({ token })}`).then(setPushes, () => {});
    const timer = setInterval(ask, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [token, canArrive]);
  return pushes.filter(({ to }) => to === token);
}

function Banner({ onDismiss, children }) {
  return (
    <div className="dev-banner">
      {children}
      <button aria-label="Dismiss" onClick={onDismiss}>
        ×
      </button>
    </div>
  );
}

/** What the phone's system would draw over the app: pushes, and whatever is being shared. */
export function Banners() {
  const { pushToken, pushPermission, offline, dismissedPushes, shared } = useSwitches();
  const pushes = usePushes(pushToken, pushPermission === 'granted' && !offline);
  const dismiss = ({ id }, tappedPush = null) =>
    setSwitches({ dismissedPushes: [...dismissedPushes, id], tappedPush });

  return (
    <div className="dev-banners" role="log" aria-label="System banners">
      {shared && (
        <Banner onDismiss={() => setSwitches({ shared: null })}>
          <a href={`${shared.url}?page`} target="_blank" rel="noreferrer">
            <strong>A phone would share this</strong>
            {shared.text} {shared.url}
          </a>
        </Banner>
      )}
      {pushes
        .filter(({ id }) => !dismissedPushes.includes(id))
        .toReversed()
        .map((push) => (
          <Banner key={push.id} onDismiss={() => dismiss(push)}>
            <button onClick={() => dismiss(push, push.data)}>
              <strong>{push.title}</strong>
              {push.body}
            </button>
          </Banner>
        ))}
    </div>
  );
}
