export const MESSAGE_FIELD_ID = 'message-field';

/** Call it inside the event handler: iOS opens its keyboard only during a user gesture. */
export function focusMessageField(): void {
  document.getElementById(MESSAGE_FIELD_ID)?.focus();
}
