import {type NodePath, parseSync, traverse, types} from '@babel/core';
import {
  REVIEWED_REFERENCES,
  SUPPORTED_GLOBALS,
  UNSUPPORTED_MEMBERS,
} from './hermesSupport';

/** Maps a position in the bundle to its source file. `line` starts at 1. */
type GetSourcePath = (position: {line: number; column: number}) => string;

/**
 * Returns "SOURCE_PATH: NAME" for each global, built-in or regular expression flag in
 * `bundleCode` that Hermes lacks. A file may use a global that it tests with `typeof`.
 */
export function findUnsupportedReferences(
  bundleCode: string,
  getSourcePath: GetSourcePath,
): string[] {
  const references = new Set<string>();
  const guardedReferences = new Set<string>();

  function addReference(name: string, {node, parent}: NodePath): void {
    const sourcePath = getSourcePath(node.loc!.start);
    if (!isReviewed(name, sourcePath)) {
      const isGuard = types.isUnaryExpression(parent, {operator: 'typeof'});
      (isGuard ? guardedReferences : references).add(`${sourcePath}: ${name}`);
    }
  }

  traverse(parseSync(bundleCode, {configFile: false, sourceType: 'script'})!, {
    ReferencedIdentifier(path) {
      const {name} = path.node;
      if (!SUPPORTED_GLOBALS.has(name) && !path.scope.getBinding(name)) {
        addReference(name, path);
      }
    },
    MemberExpression(path) {
      listMemberNames(path.node)
        .filter(name => UNSUPPORTED_MEMBERS.has(name))
        .forEach(name => addReference(name, path));
    },
    RegExpLiteral(path) {
      if (path.node.flags.includes('v')) {
        addReference('RegExp flag v', path);
      }
    },
  });
  return [...references].filter(reference => !guardedReferences.has(reference));
}

function listMemberNames({object, property}: types.MemberExpression): string[] {
  if (!types.isIdentifier(property)) {
    return [];
  }
  const objectNames = types.isIdentifier(object) ? ['*', object.name] : ['*'];
  return objectNames.map(objectName => `${objectName}.${property.name}`);
}

function isReviewed(name: string, sourcePath: string): boolean {
  const [, packageName = ''] =
    sourcePath.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/) ?? [];
  return REVIEWED_REFERENCES[packageName]?.includes(name) ?? false;
}
