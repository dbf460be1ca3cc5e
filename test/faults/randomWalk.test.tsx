import {en} from '../../config/i18n/en';
import {LESSONS, SONGS} from '../../content';
import {createFakeBilling} from '../../dev/billing.fake';
import {advanceTime, launchApp, pressBack} from '../appDriver';
import {createSeededRandom} from '../seededRandom';
import {createRandomWalker, getLabel, readScreen} from './randomWalk';

jest.useFakeTimers();

const STEP_COUNT = 5000;
const ESCAPE_CHECK_INTERVAL = 250;
const MAX_BACK_PRESS_COUNT = 12;
const WALK_TIMEOUT_MS = 900_000;

const PARENT_HEADINGS = [
  en.parentsHome.title,
  en.profiles.newTitle,
  en.profiles.editTitle,
  ...Object.values(en.parentsHome.links),
];
const PAID_TITLES = [
  ...LESSONS.slice(30),
  ...SONGS.filter(song => !song.isFree),
].map(piece => piece.title.en);

/** Returns whether the back button leads out of the current screen, to the picker or to a parent's question about unsaved text. */
async function canEscape() {
  for (let pressCount = 0; pressCount < MAX_BACK_PRESS_COUNT; pressCount += 1) {
    const {headings} = readScreen();
    if (
      headings.some(heading =>
        [en.picker.title, en.picker.welcome, en.profiles.discardTitle].includes(
          heading,
        ),
      )
    ) {
      return true;
    }
    await pressBack();
    await advanceTime(1000);
  }
  return false;
}

it(
  'never crashes, strands the child, passes the gate unanswered or opens paid content in 5,000 random steps',
  async () => {
    const billing = createFakeBilling();
    billing.configure({purchaseOutcome: 'cancelled'});
    const device = await launchApp({
      billing,
      microphonePermission: 'granted',
      children: [
        {name: 'Mai', passedLessonCount: 29, todaySeconds: 540},
        {name: 'An', passedLessonCount: 44, inputPreference: 'mic'},
        {name: 'Leo'},
      ],
    });
    const walker = createRandomWalker(
      device,
      createSeededRandom(Number(process.env.WALK_SEED ?? 1)),
    );
    const violations = [];
    const seenHeadings = new Set();
    let parentVisitCount = 0;
    let wasInParentArea = false;

    for (
      let stepIndex = 1;
      stepIndex <= STEP_COUNT && violations.length === 0;
      stepIndex += 1
    ) {
      const visible = readScreen();
      const {controls, headings} = visible;
      headings.forEach(heading => seenHeadings.add(heading));
      const isInParentArea =
        !controls.some(control => getLabel(control) === en.common.hearAgain) &&
        headings.some(heading => PARENT_HEADINGS.includes(heading));
      const isOnChildScreen = controls.some(
        control => getLabel(control) === en.common.hearAgain,
      );
      parentVisitCount += isInParentArea && !wasInParentArea ? 1 : 0;
      wasInParentArea = isInParentArea || (wasInParentArea && !isOnChildScreen);

      const faults = {
        crash: headings.includes(en.faults.crashTitle),
        noControl: controls.length === 0,
        gateBypass: parentVisitCount > walker.getCorrectGateAnswerCount(),
        paidContent: headings.some(heading => PAID_TITLES.includes(heading)),
      };
      await walker.takeStep(visible);
      const isStranded =
        stepIndex % ESCAPE_CHECK_INTERVAL === 0 && !(await canEscape());
      for (const [fault, hasOccurred] of Object.entries({
        ...faults,
        isStranded,
      })) {
        if (hasOccurred) {
          violations.push({fault, stepIndex, headings});
        }
      }
    }

    expect(violations).toEqual([]);
    // The walk proves nothing unless it went everywhere.
    expect([...seenHeadings]).toEqual(
      expect.arrayContaining([
        en.parentsHome.title,
        en.common.askGrownUp,
        en.pause.title,
        en.games.title,
        en.result.headlines.wonderful,
      ]),
    );
  },
  WALK_TIMEOUT_MS,
);
