const OPTION_SELECTOR = '[role="radio"], [role="tab"], [role="checkbox"]';
const GROUP_SELECTOR = '[role="radiogroup"], [role="tablist"]';
const ARROW_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function findAdjacentOption(option: HTMLElement, step: number): HTMLElement | undefined {
  const options = [...(option.closest(GROUP_SELECTOR)?.querySelectorAll<HTMLElement>(OPTION_SELECTOR) ?? [])];
  return options.at((options.indexOf(option) + step) % options.length);
}

/** Selects a radio, tab or checkbox with Space or an arrow key. react-native-web handles only Enter on them. */
export function handleOptionKeys(event: KeyboardEvent): void {
  const { target, key } = event;
  if (!(target instanceof HTMLElement) || !target.matches(OPTION_SELECTOR)) {
    return;
  }
  const step = ARROW_STEPS[key];
  const option = key === ' ' ? target : step && findAdjacentOption(target, step);
  if (option) {
    event.preventDefault();
    option.focus();
    option.click();
  }
}
