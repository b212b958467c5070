const { fork } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');

/** The real server runs outside Jest's phone environment, and ends when Jest does. */
module.exports = async () => {
  const server = fork(join(__dirname, 'sampleServer.ts'), { execArgv: ['--import', 'tsx'] });
  const [sample] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (!sample?.url) throw new Error('The server did not start.');
  process.env.SAMPLE = JSON.stringify(sample);
  server.unref();
  server.channel.unref();
};
