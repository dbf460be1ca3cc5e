/**
 * Saves dev/contactSheet.tsx for every stage and for the songs, in each language. With `npm run dev`
 * running: `npx tsx scripts/screenshots/captureContactSheet.ts [stage id or "songs"]...`
 */
import {chromium} from '@playwright/test';
import {FONTS} from '../../config/theme';
import {STAGES} from '../../content';
import {LANGUAGES} from '../../domain/language';
import {BROWSER_SETUP} from '../../test/e2e/browserSetup';

const {baseURL, launchOptions} = BROWSER_SETUP.use;
const OUTPUT_DIRECTORY = 'build/contact-sheet';
const BUNDLE_TIMEOUT_MS = 300_000;
const FONT_FACES = Object.values(FONTS).map(
  name =>
    `@font-face{font-family:'${name}';src:url(/assets/assets/fonts/${name}.ttf)}`,
);
const PAGE_HTML = `<!doctype html><meta charset="utf-8"><style>${FONT_FACES.join('')}</style>
<div id="root"></div><script src="/dev/contactSheet.bundle?platform=web&dev=true"></script>`;

async function captureContactSheets(groups: readonly string[]): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({viewport: {width: 1960, height: 800}});
    await page.route('**/contact-sheet?*', route =>
      route.fulfill({contentType: 'text/html', body: PAGE_HTML}),
    );
    for (const language of LANGUAGES) {
      for (const group of groups) {
        await page.goto(
          `${baseURL}/contact-sheet?language=${language}&group=${group}`,
          {
            timeout: BUNDLE_TIMEOUT_MS,
            waitUntil: 'networkidle',
          },
        );
        const path = `${OUTPUT_DIRECTORY}/${language}-${group}.png`;
        await page.getByTestId('contact-sheet').screenshot({path});
        console.log(path);
      }
    }
  } finally {
    await browser.close();
  }
}

const requestedGroups = process.argv.slice(2);
const allGroups = [...STAGES.map(stage => String(stage.id)), 'songs'];
captureContactSheets(requestedGroups.length > 0 ? requestedGroups : allGroups);
