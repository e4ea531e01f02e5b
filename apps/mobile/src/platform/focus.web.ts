// What react-native-web and the navigators leave undone for someone without a mouse.

const HIDDEN = '[aria-hidden="true"]';
const TRAIL_LENGTH = 50;
const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** With any `tabIndex`, even -1, a dialog would give it the focus. */
export const pointerOnly: object = { tabIndex: null };

const all = (selector: string, within: ParentNode = document): HTMLElement[] => [
  ...within.querySelectorAll<HTMLElement>(selector),
];

const isUsable = (element: HTMLElement): boolean =>
  element.isConnected && !element.matches(":disabled") && !element.closest(HIDDEN);

/** Screens and tabs behind the open one stay in the page. They are inert only meanwhile, which costs taps nothing. */
function skipHidden(): void {
  const hidden = all(HIDDEN);
  for (const element of hidden) element.inert = true;
  requestAnimationFrame(() => hidden.forEach((element) => (element.inert = false)));
}

function operate(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key === "Tab") return skipHidden();
  if (!(target instanceof HTMLElement) || target.matches("input, a") || event.altKey || event.metaKey) return;
  const pressed = { " ": "[role=checkbox], [role=radio], [role=tab]", Enter: "[role=link]" }[key];
  const group = target.closest("[role=radiogroup], [role=tablist]");
  const step = STEPS[key];
  if (pressed && target.matches(pressed)) {
    event.preventDefault();
    if (!event.repeat) target.click();
  } else if (group && step) {
    event.preventDefault();
    const choices = all("[role=radio], [role=tab]", group);
    choices.at((choices.indexOf(target) + step) % choices.length)?.focus();
  }
}

/** When the focused control goes, the focus returns to the last one that is still there, or starts at the heading. */
function keepFocus(): void {
  let trail: HTMLElement[] = [];
  let frame = 0;
  const isLost = (): boolean => {
    const [last] = trail;
    return (
      last !== undefined && !isUsable(last) && [last, document.body, null].some((one) => one === document.activeElement)
    );
  };

  function recover(): void {
    if (!isLost()) return;
    const scope = all("[role=dialog]").at(-1) ?? document;
    // On a touch screen, a text field would raise the keyboard unasked.
    const unwanted = matchMedia("(pointer: coarse)").matches ? "input, textarea" : ":not(*)";
    const earlier = trail.find((element) => scope.contains(element) && isUsable(element) && !element.matches(unwanted));
    const heading = all("h1", scope).find(isUsable);
    if (heading) heading.tabIndex = -1;
    (earlier ?? heading)?.focus({ preventScroll: true });
  }

  document.addEventListener("focusin", ({ target }) => {
    if (!(target instanceof HTMLElement)) return;
    trail = [target, ...trail.filter((element) => element !== target && element.isConnected)].slice(0, TRAIL_LENGTH);
  });
  new MutationObserver(() => {
    cancelAnimationFrame(frame);
    if (isLost()) frame = requestAnimationFrame(() => setTimeout(recover));
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ["aria-hidden", "disabled"] });
}

export function supportKeyboard(): void {
  document.addEventListener("keydown", operate, { capture: true });
  keepFocus();
}
