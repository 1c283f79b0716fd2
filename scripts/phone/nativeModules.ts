// Checks that autolinking finds every native library, and that codegen accepts their specs.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MOBILE_DIRECTORY, NODE_MODULES_DIRECTORY } from '../directories.ts';
import { runReactNative } from './reactNative.ts';

type Platform = 'android' | 'ios';

interface AutolinkingConfig {
  project: Partial<Record<Platform, object>>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function listNativeLibraries(): string[] {
  const { dependencies } = JSON.parse(
    readFileSync(join(MOBILE_DIRECTORY, 'package.json'), 'utf8')
  ) as { dependencies: Record<string, string> };
  return Object.keys(dependencies).filter(name =>
    existsSync(join(NODE_MODULES_DIRECTORY, name, 'android'))
  );
}

export function checkAutolinking(platform: Platform): void {
  const { project, dependencies } = JSON.parse(
    runReactNative(['config', `--platform=${platform}`])
  ) as AutolinkingConfig;
  if (!project[platform]) {
    throw new Error(`react-native config found no ${platform} project.`);
  }
  const libraryNames = listNativeLibraries();
  const unlinkedNames = libraryNames.filter(
    name => !dependencies[name]?.platforms[platform]
  );
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`
    );
  }
  console.log(`${platform}: ${libraryNames.length} libraries autolinked`);
}

export function checkCodegen(
  platform: Platform,
  outputDirectory: string
): void {
  const codegenDirectory = join(outputDirectory, `${platform}-codegen`);
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const fileCount = readdirSync(codegenDirectory, {
    recursive: true,
    withFileTypes: true,
  }).filter(entry => entry.isFile()).length;
  if (fileCount === 0) {
    throw new Error(`Codegen wrote no file to ${codegenDirectory}.`);
  }
  console.log(`${platform}: ${fileCount} files from codegen`);
}
