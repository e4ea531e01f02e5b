export function MeetingBanner(): null {
  return null;
}
