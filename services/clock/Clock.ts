export interface Clock {
  /** Wall-clock time. The user can set it, so never subtract two readings to time something. */
  getDate(): Date;
  /** Milliseconds since an arbitrary origin; never decreases. */
  getMonotonicMs(): number;
}
