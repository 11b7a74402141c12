const { fork } = require('node:child_process');

/** Runs the real server for as long as Jest does, in a process that Jest's compiler does not reach. */
module.exports = async function startServer() {
  const server = fork(require.resolve('./server.js'));
  process.env.EXPO_PUBLIC_API_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The server for the phone tests did not start.')));
  });
  server.unref();
  server.channel.unref();
};
