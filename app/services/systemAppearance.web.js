export function setSystemAppearance(choice) {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
