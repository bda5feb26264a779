import which from 'which';

export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : ['chromium', 'chromium-browser'];
  const executablePath = candidates.map((command) => which.sync(command, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    console.error(`Chromium was not found as ${candidates.join(' or ')}: add it to PATH or set CHROMIUM_PATH.`);
    process.exit(1);
  }
  return executablePath;
}
