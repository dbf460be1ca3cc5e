import type {Page} from '@playwright/test';
import type {InputKind} from '../../../domain/input';
import type {
  BluetoothPairingResult,
  InputStatus,
} from '../../../services/input/InputSource';
import {renderNotes} from '../../../test/audio/renderNotes';
import type {PreviewDriver} from '../../../test/e2e/previewDriver';
import {scene} from '../scene';

const SAMPLE_RATE = 16_000;
const NOTE_INTERVAL_SECONDS = 0.7;
const DETUNE_CENTS = -70;

async function openInputDevice(app: PreviewDriver) {
  await app.openParentArea();
  await app.tap(app.t('parentsHome.links.InputDevice'));
}

async function chooseInput(app: PreviewDriver, kind: InputKind) {
  await app.tap(app.t(`inputDevice.choices.${kind}.title`));
}

/** Shows a status that a browser cannot be put into. */
async function showStatus(
  app: PreviewDriver,
  kind: InputKind,
  status: InputStatus,
) {
  await chooseInput(app, 'screen');
  await app.page.evaluate(
    override => {
      window.previewServices.inputs[override.kind].getStatus = () =>
        override.status;
    },
    {kind, status},
  );
  await chooseInput(app, kind);
}

async function pairPiano(app: PreviewDriver, result: BluetoothPairingResult) {
  await app.page.evaluate(pairingResult => {
    window.previewServices.inputs.midi.pairBluetooth = async () =>
      pairingResult;
  }, result);
  await app.tap(app.t('inputDevice.bluetooth.pair'));
}

/** Replaces the page's microphone, and returns a function that plays a flat piano into it. */
async function installMicrophone(page: Page) {
  const input = await page.evaluateHandle(() => {
    const node = new GainNode(new AudioContext());
    navigator.mediaDevices.getUserMedia = async () => {
      const destination = new MediaStreamAudioDestinationNode(
        node.context as AudioContext,
      );
      node.connect(destination);
      return destination.stream;
    };
    return node;
  });
  return async (midiNotes: readonly number[]) => {
    const notes = midiNotes.map((midi, index) => ({
      midi,
      onsetSeconds: (index + 1) * NOTE_INTERVAL_SECONDS,
      durationSeconds: NOTE_INTERVAL_SECONDS,
    }));
    const samples = [
      ...renderNotes(notes, {
        sampleRate: SAMPLE_RATE,
        detuneCents: DETUNE_CENTS,
      }),
    ];
    await input.evaluate(
      (node, audio) => {
        const buffer = new AudioBuffer({
          length: audio.samples.length,
          sampleRate: audio.sampleRate,
        });
        buffer.getChannelData(0).set(audio.samples);
        const source = new AudioBufferSourceNode(node.context, {buffer});
        source.connect(node);
        source.start();
      },
      {samples, sampleRate: SAMPLE_RATE},
    );
    await page.waitForTimeout(midiNotes.length * NOTE_INTERVAL_SECONDS * 1000);
  };
}

scene('first input set-up', async ({app, capture}) => {
  const {t, page} = app;
  await app.launch({family: 'empty', microphone: 'denied'});
  await app.tap(t('picker.addChild'));
  await app.passGate();
  await page.getByRole('textbox').first().fill('Nguyễn Hoàng Bảo Anh');
  await app.tap(t('profiles.save'));
  await capture('input-welcome');
  await chooseInput(app, 'mic');
  await capture('input-mic-denied');
  await chooseInput(app, 'screen');
  await app.playKeys([64]);
  await capture('input-screen');
  await chooseInput(app, 'midi');
  await capture('input-midi-none');
  await pairPiano(app, 'denied');
  await capture('input-bluetooth-denied');
  await app.connectPiano();
  await pairPiano(app, 'finished');
  await capture('input-bluetooth-connected');
  await chooseInput(app, 'midi');
  await app.sendMidiBytes([0x90, 60, 80, 64, 80, 67, 80]);
  await capture('input-midi-connected');
  await showStatus(app, 'midi', 'searching');
  await capture('input-midi-searching');
  await showStatus(app, 'midi', 'unavailable');
  await capture('input-midi-unavailable');
});

scene('microphone test', async ({app, capture}) => {
  const {t, page} = app;
  await app.launch({family: 'longNames', microphone: 'granted'});
  await app.tap('Nguyễn Hoàng Bảo Anh');
  await openInputDevice(app);
  const playNotes = await installMicrophone(page);
  await chooseInput(app, 'mic');
  await app.tap(t('inputDevice.tuning.start'));
  await playNotes([60, 62, 65]);
  await capture('input-tuning-mismatch');
  await playNotes([64, 65, 67]);
  await capture('input-tuning-saved');
  await app.tap(t('common.continue'));
  await playNotes([64]);
  await capture('input-mic-test');
  await app.getControl(t('inputDevice.tuning.reset')).scrollIntoViewIfNeeded();
  await capture('input-tuning-stored');
  await showStatus(app, 'mic', 'interrupted');
  await capture('input-mic-interrupted');
  await showStatus(app, 'mic', 'unavailable');
  await capture('input-mic-unavailable');
  await showStatus(app, 'mic', 'denied');
  await capture('input-mic-request');
});
