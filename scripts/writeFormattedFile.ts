import {format, resolveConfig} from 'prettier';
import {writeIfChanged} from './writeIfChanged';

/** Writes generated `source` in the project's Prettier style, so that it passes the lint check. */
export async function writeFormattedFile(
  filePath: string,
  source: string,
): Promise<void> {
  const options = await resolveConfig(filePath);
  writeIfChanged(
    filePath,
    await format(source, {...options, filepath: filePath}),
  );
}
