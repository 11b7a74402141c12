// Speaks just enough of PostgreSQL's protocol to turn a client away, since the tests' own role may not
// make the roles that a real server would refuse.
import { once } from 'node:events';
import net from 'node:net';

const int16 = (number) => Buffer.from([0, number]);
const int32 = (number) => Buffer.from([0, 0, number >> 8, number & 0xff]);

function message(type, ...parts) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([Buffer.from(type), int32(body.length + 4), body]);
}

const refusal = (code, text) => message('E', `SFATAL\0C${code}\0M${text}\0\0`);
const ready = message('Z', 'I');
const BOOLEAN_TYPE = 16;

/** What the server says in answer to each of the client's messages. */
const SCRIPTS = {
  noRole: [[refusal('28000', 'role "ada" does not exist')]],
  wantsPassword: [
    [message('R', int32(10), 'SCRAM-SHA-256\0\0')],
    [message('R', int32(11), 'r=a,s=YQ==,i=1')],
  ],
  wrongPassword: [
    [message('R', int32(3))],
    [refusal('28P01', 'password authentication failed for user "ada"')],
  ],
  noCreateDb: [
    [message('R', int32(0)), ready],
    [
      message('T', int16(1), 'allowed\0', Buffer.alloc(6), int32(BOOLEAN_TYPE), Buffer.alloc(8)),
      message('D', int16(1), int32(1), 'f'),
      message('C', 'SELECT 1\0'),
      ready,
    ],
  ],
};

export async function startRefusingPostgres(kind) {
  const server = net.createServer((socket) => {
    const answers = [...SCRIPTS[kind]];
    socket.on('data', () =>
      answers.length > 0 ? socket.write(Buffer.concat(answers.shift())) : socket.end(),
    );
    socket.on('error', () => socket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { port: server.address().port, close: () => server.close() };
}
