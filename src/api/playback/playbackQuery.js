import { playbackProgressSchema, playbackSchema } from '../../../rules/playback.js';
import { MINUTE, QUARTER_HOUR, SECOND } from '../../../rules/time.js';
import { resourceQuery } from '../resource.js';

const STILL_LOADING = 202;
const ASK_AGAIN = { first: SECOND / 4, growth: 1.5, longest: 3 * SECOND };

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** A connection that keeps asking while the server gathers a state's history. */
const patient = (connection, { signal, onProgress }) => ({
  async request(path, options) {
    for (let wait = ASK_AGAIN.first; !signal.aborted; wait *= ASK_AGAIN.growth) {
      const answer = await connection.request(path, options);
      if (answer.status !== STILL_LOADING) return answer;
      onProgress(playbackProgressSchema.parse(answer.body).progress);
      await pause(Math.min(wait, ASK_AGAIN.longest));
    }
    throw new Error('The state is no longer in view');
  },
});

/** Query options for a state's week, saved and refreshed like any other resource. */
export function playbackQuery(core, state, onProgress) {
  const resource = {
    path: `/playback?state=${state}`,
    schema: playbackSchema,
    freshMs: ({ partial }) => (partial ? MINUTE : QUARTER_HOUR),
  };
  return {
    ...resourceQuery(core, resource),
    queryFn(context) {
      const connection = patient(core.connection, { signal: context.signal, onProgress });
      return resourceQuery({ ...core, connection }, resource).queryFn(context);
    },
  };
}
