import { Component, startTransition, Suspense, use } from 'react';

const HEAD_START_MS = 400;
const NEVER = new Promise(() => {});

const Part = ({ render }) => render();
const NeverReady = () => use(NEVER);

/**
 * Code is several times slower at its first run. This runs `render()` once, between frames, and throws the
 * result away: what never leaves Suspense is not mounted, so it shows nothing and starts no effect.
 */
export class Rehearsal extends Component {
  state = { isOn: false };

  // A fault is left for the real screen to meet and report.
  static getDerivedStateFromError = () => ({ isOn: false });

  componentDidMount() {
    this.timer = setTimeout(() => startTransition(() => this.setState({ isOn: true })), HEAD_START_MS);
  }

  componentDidUpdate() {
    if (this.state.isOn) this.setState({ isOn: false });
  }

  componentWillUnmount() {
    clearTimeout(this.timer);
  }

  render() {
    if (!this.state.isOn) return null;
    return (
      <Suspense>
        <Part render={this.props.render} />
        <NeverReady />
      </Suspense>
    );
  }
}
