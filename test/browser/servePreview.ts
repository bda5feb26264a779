import {execSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';
import serveFiles from 'serve-handler';

const OUTPUT_DIRECTORY = 'dev/dist';
const PORT = 8092;

export const PREVIEW_URL = `http://localhost:${PORT}`;

/** Serves an optimized build of the dev entry with the fake API. Returns a function that stops the server. */
export default async function servePreview() {
  execSync('npx expo export dev --platform web', {env: {...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: ''}});
  const server = createServer((request, response) => serveFiles(request, response, {public: OUTPUT_DIRECTORY}));
  await once(server.listen(PORT, 'localhost'), 'listening');
  return () => void server.close();
}
