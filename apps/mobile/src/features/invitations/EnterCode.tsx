export function EnterCode(_props: { onOpened?: () => void }): null {
  return null;
}
