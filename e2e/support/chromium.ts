import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses the browser at CHROMIUM_PATH, or else the first one on PATH. */
export function getLaunchOptions(): LaunchOptions {
  const searchPath: string = process.env.PATH ?? '';
  const candidatePaths = searchPath
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath)
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
