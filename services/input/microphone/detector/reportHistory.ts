import type {OnsetSnapshot} from './onsetTracker';

/** Onsets this close together can be one strike: a spread chord, or a note and its echo. */
const STRIKE_DURATION_MS = 120;
/** How long a report is kept: the time that a slow child takes between the keys of a chord. */
const RETENTION_MS = 2000;
/** In semitones. A key this far above another has no partial of its own. */
const OVERTONE_INTERVALS = [12, 19, 24, 28];

interface Report {
  readonly midi: number;
  readonly isExpected: boolean;
  /** The hit may have been an overtone of another key of its chord, with its own strike still to come. */
  readonly mayBeOvertone: boolean;
  /** An onset before this time may be the strike that was reported. */
  readonly strikeEndMs: number;
}

/** Holds the expected notes and the recent reports, so that one strike counts once. */
export interface ReportHistory {
  setExpectedNotes(midiNotes: readonly number[]): void;
  /** Call it before the listener, which may set the next expected notes. */
  addReport(snapshot: OnsetSnapshot, midi: number): void;
  /** False once the strike has completed a step, or the step has changed since its report. */
  isOpen(snapshot: OnsetSnapshot): boolean;
  /** A strike reports each key once and, while notes are expected, at most one wrong key. */
  canReport(snapshot: OnsetSnapshot, midi: number): boolean;
  /** Includes the notes that this strike has already hit, which the app no longer expects. */
  listExpectedNotes(snapshot: OnsetSnapshot): number[];
}

export function createReportHistory(): ReportHistory {
  let expectedNotes: readonly number[] = [];
  let reports: Report[] = [];
  let closedUntilMs = -Infinity;

  function listReports({onset}: OnsetSnapshot): Report[] {
    return reports.filter(report => onset.timeMs < report.strikeEndMs);
  }

  function isReported(snapshot: OnsetSnapshot, midi: number): boolean {
    return listReports(snapshot).some(report => report.midi === midi);
  }

  function isOpen({onset}: OnsetSnapshot): boolean {
    return onset.timeMs >= closedUntilMs;
  }

  function isFairMiss(snapshot: OnsetSnapshot, midi: number): boolean {
    const isLateChordNote = reports.some(
      report =>
        report.midi === midi &&
        report.mayBeOvertone &&
        snapshot.onset.timeMs < report.strikeEndMs + RETENTION_MS,
    );
    return (
      !isLateChordNote &&
      listReports(snapshot).every(report => report.isExpected)
    );
  }

  function listExpectedNotes(snapshot: OnsetSnapshot): number[] {
    const hitNotes = listReports(snapshot)
      .filter(report => report.isExpected)
      .map(report => report.midi);
    return [...new Set([...expectedNotes, ...hitNotes])];
  }

  function closeReportedStrikes(): void {
    closedUntilMs = Math.max(
      closedUntilMs,
      ...reports.map(report => report.strikeEndMs),
    );
  }

  return {
    setExpectedNotes(midiNotes) {
      if (midiNotes.some(midi => !expectedNotes.includes(midi))) {
        closeReportedStrikes();
      }
      expectedNotes = [...midiNotes];
    },
    addReport(snapshot, midi) {
      const {onset, endTimeMs} = snapshot;
      const isExpected = expectedNotes.includes(midi);
      const mayBeOvertone =
        isExpected &&
        listExpectedNotes(snapshot).some(other =>
          OVERTONE_INTERVALS.includes(midi - other),
        );
      const strikeEndMs = Math.max(
        endTimeMs,
        onset.timeMs + STRIKE_DURATION_MS,
      );
      reports = [
        ...reports.filter(old => old.strikeEndMs > endTimeMs - RETENTION_MS),
        {midi, isExpected, mayBeOvertone, strikeEndMs},
      ];
      if (
        isExpected &&
        expectedNotes.every(note => isReported(snapshot, note))
      ) {
        closeReportedStrikes();
      }
    },
    isOpen,
    canReport(snapshot, midi) {
      const isMiss = expectedNotes.length > 0 && !expectedNotes.includes(midi);
      return (
        isOpen(snapshot) &&
        !isReported(snapshot, midi) &&
        (!isMiss || isFairMiss(snapshot, midi))
      );
    },
    listExpectedNotes,
  };
}
