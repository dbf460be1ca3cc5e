// Hermes provides these, but React Native's typings omit them.
declare function atob(base64: string): string;

interface Performance {
  now(): number;
}
declare var performance: Performance;
declare function queueMicrotask(callback: () => void): void;
