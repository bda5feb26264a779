import {defineConfig} from 'drizzle-kit';

// drizzle-kit resolves these paths from the working directory, which is the repository root.
export default defineConfig({
  dialect: 'postgresql',
  schema: './server/db/schema',
  out: './server/db/migrations',
});
