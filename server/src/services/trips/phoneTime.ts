/** Converts `phoneTime` to the server's clock, given the phone's `sentAt` for a request received `now`. */
export function correctPhoneTime(phoneTime: string, sentAt: string, now: Date): Date {
  return new Date(now.getTime() - (Date.parse(sentAt) - Date.parse(phoneTime)));
}

export function clampTime(time: Date, earliest: Date, latest: Date): Date {
  return new Date(Math.max(earliest.getTime(), Math.min(time.getTime(), latest.getTime())));
}
