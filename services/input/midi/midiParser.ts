interface MidiNoteEvent {
  readonly midi: number;
  readonly velocity: number;
  /** 0 to 15. */
  readonly channel: number;
}

export interface MidiParserOptions {
  onNoteOn(event: MidiNoteEvent): void;
  onNoteOff(event: MidiNoteEvent): void;
}

export interface MidiParser {
  parseBytes(bytes: number[]): void;
}

const FIRST_STATUS_BYTE = 0x80;
const FIRST_REAL_TIME_BYTE = 0xf8;
const MESSAGE_TYPE_MASK = 0xf0;
const CHANNEL_MASK = 0x0f;
const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;

/** Parses one MIDI 1.0 byte stream. A message may be split across calls and may use running status. */
export function createMidiParser({
  onNoteOn,
  onNoteOff,
}: MidiParserOptions): MidiParser {
  let runningStatus = 0;
  let pendingMidi: number | null = null;

  function parseDataByte(byte: number): void {
    const messageType = runningStatus & MESSAGE_TYPE_MASK;
    // Data of any other message, SysEx included, is skipped until the next status byte.
    if (messageType !== NOTE_ON && messageType !== NOTE_OFF) {
      return;
    }
    if (pendingMidi === null) {
      pendingMidi = byte;
      return;
    }
    const channel = runningStatus & CHANNEL_MASK;
    const event = {midi: pendingMidi, velocity: byte, channel};
    pendingMidi = null;
    if (messageType === NOTE_ON && event.velocity > 0) {
      onNoteOn(event);
    } else {
      onNoteOff(event);
    }
  }

  return {
    parseBytes(bytes) {
      for (const byte of bytes) {
        // Real-time bytes may appear inside another message and leave its state intact.
        if (byte < FIRST_STATUS_BYTE) {
          parseDataByte(byte);
        } else if (byte < FIRST_REAL_TIME_BYTE) {
          runningStatus = byte;
          pendingMidi = null;
        }
      }
    },
  };
}
