import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

/** Returns the `sourcePaths` that are in the project's dev/ or test/, relative to `projectRoot`. */
export function findDevelopmentModules(
  sourcePaths: readonly string[],
  projectRoot: string,
): string[] {
  return sourcePaths
    .map(sourcePath =>
      path.relative(projectRoot, path.resolve(projectRoot, sourcePath)),
    )
    .filter(relativePath =>
      DEVELOPMENT_DIRECTORIES.some(directory =>
        relativePath.startsWith(directory + path.sep),
      ),
    );
}
