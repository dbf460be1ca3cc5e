import {BROWSER_SETUP} from './browserSetup';

/** Has Metro build the production bundle once, so that no test's timeout includes the build. */
export default async function buildPreviewBundle() {
  const response = await fetch(
    `${BROWSER_SETUP.use.baseURL}/dev/preview.bundle?platform=web&dev=false&minify=false&lazy=false`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `The preview bundle failed with status ${response.status}: ${body.slice(0, 1000)}`,
    );
  }
}
