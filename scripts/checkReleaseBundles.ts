// `npm run check:bundles`: runs the steps of both release builds that need no Apple or Google SDK.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

import { MOBILE_DIRECTORY, NODE_MODULES_DIRECTORY } from './directories.ts';
import { checkAutolinking, checkCodegen } from './phone/nativeModules.ts';
import { runReactNative } from './phone/reactNative.ts';

const HERMES_COMPILER_PATH = join(
  NODE_MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|tests)\/|node_modules\/(react-native-web|react-dom)\//;

/** Returns the path of every bundled module, relative to the mobile package. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${bundlePath}.assets`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source => relative(MOBILE_DIRECTORY, source));
}

/** Returns the size of the bytecode in bytes. Throws on syntax that Hermes does not support. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    HERMES_COMPILER_PATH,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' }
  );
  return statSync(bytecodePath).size;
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
  const sizeMegabytes = (compileBytecode(bundlePath) / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modulePaths.length} modules, none from dev/, ${sizeMegabytes} MB of Hermes bytecode`
  );
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'pendlo-bundles-'));
try {
  for (const platform of ['android', 'ios'] as const) {
    checkAutolinking(platform);
    checkCodegen(platform, outputDirectory);
    checkBundle(platform, outputDirectory);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
