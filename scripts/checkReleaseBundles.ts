// Builds the Android and iOS release bundles and fails if they contain development code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';

const MOBILE_DIRECTORY = resolve(import.meta.dirname, '../packages/mobile');
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|tests)\/|node_modules\/(react-native-web|react-dom)\//;

/** Returns the path of every bundled module, relative to the mobile package. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${bundlePath}.assets`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { cwd: MOBILE_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] }
  );
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source => relative(MOBILE_DIRECTORY, source));
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const modulePaths = buildBundle(platform, bundlePath);
  // Guards the pattern below against a change in the source map's path format.
  if (!modulePaths.includes('src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list src/App.tsx.`);
  }
  const developmentPaths = modulePaths.filter(path =>
    DEVELOPMENT_MODULE_PATTERN.test(path)
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${developmentPaths.join(', ')}`
    );
  }
  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${sizeMegabytes} MB, none from dev/`
  );
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'pendlo-bundles-'));
try {
  checkBundle('android', outputDirectory);
  checkBundle('ios', outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
