/** `npm run check:bundles`: builds both release bundles and verifies that they hold only product code that Hermes can run. */
import {readFileSync, mkdirSync} from 'node:fs';
import {SourceMap, type SourceMapping} from 'node:module';
import path from 'node:path';
import {ROOT_DIRECTORY, runCommand} from './runCommand';
import {runScript} from './runScript';
import {findUnsupportedReferences} from './unsupportedReferences';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

/** The executables in the hermes-compiler package, by `${platform}-${arch}`. */
const HERMESC_PATHS: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

/** Uses the options of a Gradle or Xcode release build. Returns the bundle's path. */
function buildBundle(platform: 'android' | 'ios'): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  return bundlePath;
}

function readSourceMap(bundlePath: string): SourceMap {
  return new SourceMap(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
}

function verifyModules(bundlePath: string): void {
  const bundleName = path.basename(bundlePath);
  const {sources} = readSourceMap(bundlePath).payload;
  const developmentModules = sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (developmentModules.length > 0) {
    throw new Error(
      `${bundleName} includes development modules: ${developmentModules.join(', ')}`,
    );
  }
  console.log(
    `${bundleName}: ${sources.length} modules, none from dev/ or test/`,
  );
}

function verifyHermesSupport(bundlePath: string): void {
  const bundleName = path.basename(bundlePath);
  const sourceMap = readSourceMap(bundlePath);
  const references = findUnsupportedReferences(
    readFileSync(bundlePath, 'utf8'),
    ({line, column}) => {
      const {originalSource = bundlePath}: Partial<SourceMapping> =
        sourceMap.findEntry(line - 1, column);
      return path.relative(ROOT_DIRECTORY, originalSource);
    },
  );
  if (references.length > 0) {
    throw new Error(
      `${bundleName} uses what Hermes lacks (see dev/scripts/hermesSupport.ts):\n${references.join('\n')}`,
    );
  }
  console.log(`${bundleName}: no global or built-in that Hermes lacks`);
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (!hermescPath) {
    console.log(`Skipped the bytecode compilation: no hermesc for ${host}`);
    return;
  }
  runCommand(require.resolve(`hermes-compiler/hermesc/${hermescPath}`), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(`${path.basename(bundlePath)}: compiled to Hermes bytecode`);
}

runScript(() => {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const androidBundlePath = buildBundle('android');
  for (const bundlePath of [androidBundlePath, buildBundle('ios')]) {
    verifyModules(bundlePath);
    verifyHermesSupport(bundlePath);
  }
  compileBytecode(androidBundlePath);
});
